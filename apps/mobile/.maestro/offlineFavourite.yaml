appId: app.kerasma.guide
name: Opens a favourite after a restart in airplane mode
onFlowComplete:
  - setAirplaneMode: disabled
---
- runFlow: subflows/launchNewInstall.yaml
- runFlow: subflows/openSampleRestaurant.yaml
- tapOn: Save Tria Kymata to favourites
- tapOn: Back
# An iOS simulator has no airplane mode, so there the flow tests only the restart.
- setAirplaneMode: enabled
- launchApp
- extendedWaitUntil:
    visible: Surprise me
    timeout: 90000
- tapOn: Favourites
- runFlow:
    when:
      platform: Android
    commands:
      - assertVisible: .*You’re offline.*
- tapOn: Tria Kymata.*
- scrollUntilVisible:
    element: From the guide
