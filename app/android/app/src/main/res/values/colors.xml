<resources>
    <color name="brand">#0B6B57</color>
    <color name="app_accent">#0B6B57</color>
    <color name="app_background">#F5F7F6</color>
</resources>
