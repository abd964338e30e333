appId: app.kerasma.guide
name: Opens a restaurant from a link on a cold start
---
- runFlow: subflows/launchNewInstall.yaml
- stopApp
- runFlow: subflows/openSampleRestaurant.yaml
- tapOn: Back
- assertVisible: Surprise me
