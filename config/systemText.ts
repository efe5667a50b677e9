// Words that the operating system shows for the app, so they cannot come from i18next. Android words its
// own permission prompts. Prebuild copies these between double quotes unescaped, so use none inside.

const en = {
  appName: 'Expressway Assist',
  locationInUse:
    'Your location shows your km marker, nearby amenities and speed. It is sent to the expressway operator only in a report that you submit.',
  locationAlways:
    'With Always, speed alerts and spoken warnings keep working while the screen is off or another app is open. Your speed and route stay on this phone.',
  camera: 'The camera takes photos of an incident for your report.',
  photos: 'Only the photos that you choose are added to your report.',
  motion: 'This app does not read motion or fitness activity.',
};

const hi: typeof en = {
  appName: 'एक्सप्रेसवे असिस्ट',
  locationInUse:
    'आपकी लोकेशन से किलोमीटर, आस-पास की सुविधाएँ और स्पीड दिखती है। यह एक्सप्रेसवे संचालक को सिर्फ़ आपकी भेजी रिपोर्ट में जाती है।',
  locationAlways:
    'हमेशा की अनुमति देने पर स्क्रीन बंद होने या दूसरा ऐप खुला होने पर भी स्पीड अलर्ट और चेतावनियाँ मिलती हैं। आपकी स्पीड और रास्ता इसी फ़ोन में रहते हैं।',
  camera: 'कैमरे से आप अपनी रिपोर्ट के लिए घटना की फ़ोटो ले सकते हैं।',
  photos: 'रिपोर्ट में सिर्फ़ वही फ़ोटो जुड़ती हैं जो आप चुनते हैं।',
  motion: 'यह ऐप मोशन या फ़िटनेस की जानकारी नहीं पढ़ता।',
};

export const systemText = { en, hi };
