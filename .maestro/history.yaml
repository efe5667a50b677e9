appId: ${MAESTRO_APP_ID}
name: Follow a report in History
---
- runFlow: steps/open-on-the-road.yaml
- runFlow: steps/submit-report.yaml
- extendedWaitUntil:
    visible: { id: report-ref }
    timeout: 20000
- scrollUntilVisible:
    element: { id: report-done }
- tapOn: { id: report-done }
- tapOn: { id: history-all }
- tapOn: { id: history-refresh }
- extendedWaitUntil:
    visible: { id: incident-row }
    timeout: 10000
- tapOn: { id: history-mine }
- tapOn: { id: incident-row, index: 0 }
- assertVisible: { id: incident-status, text: '.*Submitted' }
- scrollUntilVisible:
    element: { id: timeline-step }
- tapOn: { id: back }
- assertVisible: { id: history-mine }
