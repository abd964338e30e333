appId: app.kerasma.guide
---
# The keychain holds the device id, so clearing it gives each flow a new diner.
- launchApp:
    clearState: true
    clearKeychain: true
# A debug build first loads its bundle from Metro.
- extendedWaitUntil:
    visible: Open near you|Open now
    timeout: 90000
