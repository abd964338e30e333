appId: app.kerasma.guide
name: Adds one to the like count
---
- runFlow: subflows/launchNewInstall.yaml
- runFlow: subflows/openSampleRestaurant.yaml
- scrollUntilVisible:
    element: Like · \d+
    centerElement: true
- copyTextFrom: Like · \d+
- evalScript: ${output.expectedLikeCount = Number(maestro.copiedText.split(' ').pop()) + 1}
- tapOn: Like · \d+
- assertVisible: Like · ${output.expectedLikeCount}
