# Android only: Maestro cannot switch an iPhone to airplane mode.
appId: ${MAESTRO_APP_ID}
name: A report made offline is queued, survives a restart and then goes by itself
tags: [android]
onFlowComplete:
  - setAirplaneMode: disabled
---
- runFlow: steps/open-on-the-road.yaml
- setAirplaneMode: enabled
- runFlow: steps/submit-report.yaml
- extendedWaitUntil:
    visible: { id: report-queued }
    timeout: 20000
- assertNotVisible: { id: report-ref }
- scrollUntilVisible:
    element: { id: report-done }
- tapOn: { id: report-done }
- assertVisible: { id: incident-status, text: '.*Queued' }
- runFlow: steps/open-on-the-road.yaml
- tapOn: { id: tab-history }
- assertVisible: { id: incident-status, text: '.*Queued' }
- setAirplaneMode: disabled
- extendedWaitUntil:
    notVisible: { id: incident-status, text: '.*Queued' }
    timeout: 30000
- assertVisible: { id: incident-status, text: '.*Submitted' }
