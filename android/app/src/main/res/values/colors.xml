<resources>
    <color name="preen_background">#FFFFFF</color>
    <color name="preen_brand">#00726C</color>
    <color name="preen_icon_background">#E6F7F9</color>
</resources>
