<resources>
    <string name="app_name">Douz</string>
</resources>
