<!-- From Android 12, allowBackup="false" does not stop a transfer to a new phone. -->
<data-extraction-rules>
    <device-transfer>
        <!-- react-native-keychain -->
        <exclude domain="file" path="datastore" />
        <exclude domain="sharedpref" path="." />
        <!-- Offline photos -->
        <exclude domain="file" path="photos" />
    </device-transfer>
</data-extraction-rules>
