appId: ${MAESTRO_APP_ID}
name: Drive past a plaza, and pick the drive up after a restart
---
- runFlow: steps/open-on-the-road.yaml
- tapOn: { id: tab-plan }
- runFlow:
    file: steps/choose.yaml
    env: { PICKER: plan-entry, OPTION: maddur }
- runFlow:
    file: steps/choose.yaml
    env: { PICKER: plan-exit, OPTION: mysuru-ring-road }
- runFlow:
    file: steps/choose.yaml
    env: { PICKER: plan-class, OPTION: CAR }
- scrollUntilVisible:
    element: { id: plan-calculate }
- tapOn: { id: plan-calculate }
- tapOn: { id: plan-drive }
- assertVisible: { id: drive-toll, text: '₹175' }
# From km 113 to km 116 at 90 km/h. Listen for Gananguru and its fare, 2 km before the plaza.
- travel:
    points:
      - 12.482414,76.782055
      - 12.478662,76.773684
      - 12.474910,76.765312
      - 12.470197,76.757597
    speed: 25
- assertVisible: { id: drive-toll, text: '₹0' }
- assertVisible: { id: drive-limit }
- tapOn: { id: drive-mute }
- launchApp:
    permissions:
      all: allow
- extendedWaitUntil:
    visible: Voice is muted
    timeout: 60000
- tapOn: { id: drive-stop }
- assertVisible: { id: plan-drive }
