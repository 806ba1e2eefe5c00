<resources>
    <string name="app_name">Warehouse Field Sales</string>
</resources>
