<resources>
    <string name="app_name" translatable="false">Kerasma</string>
</resources>
