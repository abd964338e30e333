appId: app.kerasma.guide
name: Suggests a place, and lists it as new
---
- runFlow: subflows/launchNewInstall.yaml
- tapOn: More
- tapOn: Suggest a place.*
- runFlow:
    file: subflows/fillField.yaml
    env:
      LABEL: Name of the place
      VALUE: To Steki tou Manoli
- pressKey: Enter
- inputText: Theriso
- pressKey: Enter
- tapOn: Send suggestion
- tapOn: My suggestions.*
- assertVisible: To Steki tou Manoli
- assertVisible: New
