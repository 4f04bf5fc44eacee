<resources>
    <color name="preen_background">#101414</color>
    <color name="preen_brand">#66CED7</color>
</resources>
