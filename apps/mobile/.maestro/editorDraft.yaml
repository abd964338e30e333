appId: app.kerasma.guide
name: Signs in as an editor, saves a draft and deletes it
---
- assertTrue:
    condition: ${typeof MAESTRO_EDITOR_EMAIL === 'string' && typeof MAESTRO_EDITOR_PASSWORD === 'string'}
    label: MAESTRO_EDITOR_EMAIL and MAESTRO_EDITOR_PASSWORD are set
- runFlow: subflows/launchNewInstall.yaml
- tapOn: More
- scrollUntilVisible:
    element: Editor sign-in.*
    centerElement: true
- tapOn: Editor sign-in.*
- runFlow:
    file: subflows/fillField.yaml
    env:
      LABEL: Email
      VALUE: ${MAESTRO_EDITOR_EMAIL}
- pressKey: Enter
- inputText: ${MAESTRO_EDITOR_PASSWORD}
- pressKey: Enter
# The system's offer to save the password.
- tapOn:
    text: Not now
    optional: true
- tapOn: Add a restaurant
- runFlow:
    file: subflows/fillField.yaml
    env:
      LABEL: Name
      VALUE: Maestro Draft
# The first press moves to the Greek name, and the second closes the keyboard.
- pressKey: Enter
- pressKey: Enter
- tapOn: Save draft
# Only a saved draft has this button.
- scrollUntilVisible:
    element: Delete draft
    centerElement: true
- tapOn: Delete draft
- tapOn: Delete
- assertVisible: Add a restaurant
