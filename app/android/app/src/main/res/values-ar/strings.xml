<resources>
    <string name="app_name">محاسبة المتجر</string>
</resources>
