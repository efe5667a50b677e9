import type { Strings } from '../en';

export const sos: Strings['sos'] = {
  button: 'SOS',
  open: 'SOS, मदद के लिए कॉल करें',
  title: 'मदद के लिए कॉल करें',
  role: {
    CONTROL: 'कंट्रोल रूम',
    POLICE: 'पुलिस',
    HELPLINE: 'हाईवे हेल्पलाइन',
  },
  call: '{{number}} पर कॉल करें',
  dialFailed: 'डायलर नहीं खुला। खुद {{number}} मिलाएँ।',
  readOut: 'कॉल पर यही जगह बताएँ।',
  lookForStone: 'सबसे पास के किलोमीटर पत्थर का नंबर बताएँ।',
  yourReport: 'आपकी रिपोर्ट ({{type}}, {{time}})',
  share: 'अपनी जगह शेयर करें',
  coordinates: 'GPS लोकेशन',
  roughCoordinates: 'GPS लोकेशन, {{distance}} के दायरे में',
  oldCoordinates: 'GPS लोकेशन, {{age}}',
};
