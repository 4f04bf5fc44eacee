<resources>
    <string name="app_name">Preen</string>
</resources>
