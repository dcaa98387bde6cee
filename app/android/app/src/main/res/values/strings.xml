<resources>
    <string name="app_name">League Manager</string>
</resources>
