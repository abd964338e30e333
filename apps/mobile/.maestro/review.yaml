appId: app.kerasma.guide
name: Posts a review
---
- runFlow: subflows/launchNewInstall.yaml
- runFlow: subflows/openSampleRestaurant.yaml
- scrollUntilVisible:
    element: Write review
    centerElement: true
    timeout: 60000
- tapOn: Write review
- tapOn: 4 stars
- runFlow:
    file: subflows/fillField.yaml
    env:
      LABEL: Your name
      VALUE: Zenobia
- pressKey: Enter
- inputText: The octopus was tender and the raki was cold.
- tapOn: Post review
- scrollUntilVisible:
    element: Edit your review
