# Opens the picker PICKER and chooses its row OPTION.
appId: ${MAESTRO_APP_ID}
---
- scrollUntilVisible:
    element:
      id: ${PICKER}
- tapOn:
    id: ${PICKER}
- scrollUntilVisible:
    element:
      id: option-${OPTION}
- tapOn:
    id: option-${OPTION}
