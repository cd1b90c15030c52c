<resources>
    <string name="app_name">Retail Accounting</string>
</resources>
