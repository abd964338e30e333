appId: app.kerasma.guide
name: Lists the restaurants near the old harbour of Chania
---
- setLocation:
    latitude: 35.5181
    longitude: 24.0222
- runFlow: subflows/launchNewInstall.yaml
- tapOn: Nearby
# Android tries the network provider for 10 s before GPS.
- extendedWaitUntil:
    visible: Tria Kymata.*
    timeout: 30000
- assertVisible: Nearest first
