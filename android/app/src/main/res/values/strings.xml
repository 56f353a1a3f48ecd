<resources>
    <string name="app_name">Chevet</string>
</resources>
