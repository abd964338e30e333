appId: app.kerasma.guide
---
# Parameters: LABEL and VALUE. An input has the same text as the label above it.
- tapOn:
    text: ${LABEL}
    below: ${LABEL}
- inputText: ${VALUE}
