# Fills in a breakdown report at the phone's position and submits it.
appId: ${MAESTRO_APP_ID}
---
- tapOn:
    id: tab-report
- tapOn:
    id: report-type-BREAKDOWN
- scrollUntilVisible:
    element:
      id: report-description
- tapOn:
    id: report-description
- inputText: TEST report, please ignore
- hideKeyboard
- scrollUntilVisible:
    element:
      id: report-submit
- tapOn:
    id: report-submit
