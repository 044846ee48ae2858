<resources>
    <string name="app_name">Stowbook</string>
</resources>
