<resources>
    <color name="app_accent">#5FD3B3</color>
    <color name="app_background">#0F1614</color>
</resources>
