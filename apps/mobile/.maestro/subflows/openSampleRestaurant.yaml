appId: app.kerasma.guide
---
- openLink: kerasma://r/5a3b1e00-0000-4000-8000-000000000101
# iOS asks for confirmation the first time that a link opens the app.
- runFlow:
    when:
      visible: 'Open in .*Kerasma.*'
    commands:
      - tapOn: Open
- extendedWaitUntil:
    visible: Save Tria Kymata to favourites
    timeout: 90000
