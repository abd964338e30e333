appId: app.kerasma.guide
name: Finds a dish typed in Greeklish, and shows the results on the map
---
- runFlow: subflows/launchNewInstall.yaml
- tapOn: Search the guide
- inputText: htapodi
- assertVisible: Grilled octopus.*
- pressKey: Enter
- assertVisible: Results
- scrollUntilVisible:
    element: Tria Kymata.*
- tapOn: Map
- assertVisible: Show my position
