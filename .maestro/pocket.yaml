# Android only: Maestro cannot switch an iPhone to airplane mode.
appId: ${MAESTRO_APP_ID}
name: A queued report and its message go with the app out of sight
tags: [android]
onFlowComplete:
  - setAirplaneMode: disabled
---
- runFlow: steps/open-on-the-road.yaml
# The app offers messages only once it has the road's details.
- extendedWaitUntil:
    visible: { id: plan-entry }
    timeout: 20000
- setAirplaneMode: enabled
- runFlow: steps/submit-report.yaml
- extendedWaitUntil:
    visible: { id: report-queued }
    timeout: 20000
- scrollUntilVisible:
    element: { id: report-write }
- tapOn: { id: report-write }
- tapOn: { id: message-phrase-shoulder }
- assertVisible: { id: message-state, text: Waiting for a signal }
- pressKey: Home
- setAirplaneMode: disabled
# Maestro has no plain wait. Android wakes the app about once a minute.
- extendedWaitUntil:
    visible: { id: never-on-show }
    timeout: 240000
    optional: true
# With the signal gone again, whatever has been sent was sent while the app was out of sight.
- setAirplaneMode: enabled
- runFlow: steps/open-on-the-road.yaml
- tapOn: { id: tab-history }
- assertNotVisible: { id: incident-status, text: '.*Queued' }
- tapOn: { id: incident-row, index: 0 }
- assertVisible: { id: incident-ref }
- tapOn: { id: report-write }
- assertVisible: { id: message-state, text: Sent }
