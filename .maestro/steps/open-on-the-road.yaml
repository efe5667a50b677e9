# Opens the app at Maddur, km 79.7. State is not cleared: a development build would forget its Metro server.
appId: ${MAESTRO_APP_ID}
---
- launchApp:
    permissions:
      all: allow
- setLocation:
    latitude: 12.594942
    longitude: 77.052484
- extendedWaitUntil:
    visible:
      id: tab-plan
    timeout: 60000
