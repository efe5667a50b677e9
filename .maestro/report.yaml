appId: ${MAESTRO_APP_ID}
name: Report an incident and get its reference
---
- runFlow: steps/open-on-the-road.yaml
- runFlow: steps/submit-report.yaml
- extendedWaitUntil:
    visible: { id: report-ref }
    timeout: 20000
- scrollUntilVisible:
    element: { id: report-done }
- tapOn: { id: report-done }
- tapOn: { id: history-mine }
- assertVisible: { id: incident-status, text: '.*Submitted' }
