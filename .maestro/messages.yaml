appId: ${MAESTRO_APP_ID}
name: Write to the control centre, and lose nothing that was typed
---
- runFlow: steps/open-on-the-road.yaml
- runFlow: steps/submit-report.yaml
- extendedWaitUntil:
    visible: { id: report-ref }
    timeout: 20000
- assertVisible: { id: safety-step }
- tapOn: { id: report-write }
- tapOn: { id: message-text }
- inputText: TEST message, please ignore
# With the keyboard still open.
- tapOn: { id: message-send }
- extendedWaitUntil:
    visible: { id: message-state, text: Sent }
    timeout: 20000
- tapOn: { id: message-phrase-noLonger }
- extendedWaitUntil:
    visible:
      id: message-row
      containsDescendants: [{ text: I no longer need help }, { text: Sent }]
    timeout: 20000
- tapOn: { id: message-text }
- inputText: TEST not sent yet
- runFlow: steps/open-on-the-road.yaml
- tapOn: { id: tab-history }
- tapOn: { id: incident-row, index: 0 }
- tapOn: { id: report-write }
- assertVisible: { id: message-text, text: TEST not sent yet }
