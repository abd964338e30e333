appId: app.kerasma.guide
name: Opens a restaurant from Surprise me
---
- runFlow: subflows/launchNewInstall.yaml
- tapOn: Surprise me
- assertVisible: How about…
- tapOn: Shake again
- tapOn:
    text: Open
    rightOf: Shake again
- assertVisible: Share
