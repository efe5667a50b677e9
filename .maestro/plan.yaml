appId: ${MAESTRO_APP_ID}
name: Plan a journey and see its tolls
---
- runFlow: steps/open-on-the-road.yaml
- tapOn: { id: tab-plan }
- runFlow:
    file: steps/choose.yaml
    env: { PICKER: plan-entry, OPTION: nice-road }
- runFlow:
    file: steps/choose.yaml
    env: { PICKER: plan-exit, OPTION: mysuru-ring-road }
- runFlow:
    file: steps/choose.yaml
    env: { PICKER: plan-class, OPTION: CAR }
- scrollUntilVisible:
    element: { id: plan-calculate }
- tapOn: { id: plan-calculate }
- scrollUntilVisible:
    element: { id: plan-distance }
    direction: UP
- assertVisible: { id: plan-distance, text: '116.6 km' }
- assertVisible: { id: plan-time, text: '89 min' }
- assertVisible: { id: plan-toll, text: '₹355' }
- scrollUntilVisible:
    element: { id: plan-toll-details }
- tapOn: { id: plan-toll-details }
- runFlow:
    file: steps/choose.yaml
    env: { PICKER: toll-class, OPTION: LCV }
- scrollUntilVisible:
    element: { id: toll-trip-return }
- tapOn: { id: toll-trip-return }
- scrollUntilVisible:
    element: { id: toll-total }
- assertVisible: { id: toll-total, text: '₹850' }
- scrollUntilVisible:
    element: { id: toll-line }
