import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  switchProfile: 'बदलें',
  general: 'सामान्य',
  language: 'भाषा',
  soundEffects: 'ध्वनि प्रभाव',
  reminder: {
    title: 'रिमाइंडर',
    daily: 'रोज़ याद दिलाएँ',
    time: 'समय',
    pickerTitle: 'याद दिलाने का समय',
    period: 'दिन का भाग',
    beforeNoon: 'दोपहर से पहले',
    afterNoon: 'दोपहर के बाद',
    hour: 'घंटा',
    minute: 'मिनट',
    saveTime: '{{time}} याद दिलाएँ',
    denied: 'इस फ़ोन में संकल्प की सूचनाएँ बंद हैं। रिमाइंडर पाने के लिए इन्हें चालू कीजिए।',
    notificationTitle: 'आज का दीपक जलाने का समय',
    notificationBody: 'एक कहानी, एक श्लोक और एक छोटा-सा संकल्प आपकी राह देख रहे हैं।',
  },
  downloads: {
    title: 'डाउनलोड',
    storageUsed: 'इस्तेमाल हुई जगह',
    delete: 'डाउनलोड हटाएँ',
    none: 'कोई पाठ डाउनलोड नहीं है',
    deleteTitle_one: 'डाउनलोड किया {{count}} पाठ हटाएँ?',
    deleteTitle_other: 'डाउनलोड किए {{count}} पाठ हटाएँ?',
    deleteDescription: 'प्रगति, अंक और कार्ड बने रहेंगे। हर पाठ के लिए एक बार फिर इंटरनेट चाहिए होगा।',
    deleted: 'डाउनलोड हटा दिए गए',
  },
  about: 'ऐप के बारे में',
  account: { parent: 'खाता · अभिभावकों के लिए', teacher: 'खाता' },
  signOut: {
    open: 'साइन आउट',
    title: 'इस फ़ोन से साइन आउट करें?',
    description: {
      parent: 'डाउनलोड हट जाएँगे। फिर साइन इन करने पर प्रोफ़ाइल और प्रगति वापस आ जाएँगी।',
      teacher: 'फिर साइन इन करने पर आपकी कक्षाएँ और नतीजे वापस आ जाएँगे।',
    },
    unsent_one: '{{count}} बदलाव अभी भेजा नहीं गया है और मिट जाएगा। उसे बचाने के लिए पहले इंटरनेट से जुड़िए।',
    unsent_other: '{{count}} बदलाव अभी भेजे नहीं गए हैं और मिट जाएँगे। उन्हें बचाने के लिए पहले इंटरनेट से जुड़िए।',
    confirm: 'हाँ, साइन आउट करें',
    confirmUnsent: 'फिर भी साइन आउट करें',
  },
  deleteAccount: {
    open: 'खाता हटाएँ',
    title: 'अपना खाता हटाएँ?',
    description: {
      parent:
        'हर बच्चे की प्रोफ़ाइल, प्रगति, कार्ड और प्रमाणपत्र इस फ़ोन से अभी और हमारे सर्वर से 30 दिनों में मिट जाएँगे। इन्हें वापस नहीं लाया जा सकेगा।',
      teacher:
        'आपकी कक्षाएँ, उनके कोड और नतीजे अभी हट जाएँगे और हमारे सर्वर से 30 दिनों में मिट जाएँगे। इन्हें वापस नहीं लाया जा सकेगा।',
    },
    confirm: 'हमेशा के लिए हटाएँ',
    deleted: 'आपका खाता हटा दिया गया है।',
  },
  version: 'संकल्प {{version}} · निःशुल्क, बिना विज्ञापन',
  credits: {
    title: 'आभार और लाइसेंस',
    text: {
      title: 'कहानियाँ और श्लोक',
      body: 'श्लोक सार्वजनिक संस्कृत ग्रंथों से हैं, और हर एक के साथ उसका स्रोत दिया है। कहानियाँ, प्रश्न और अर्थ एक AI भाषा-मॉडल ने लिखे हैं; संस्कृत शिक्षक से इनकी जाँच अभी बाकी है।',
    },
    voices: {
      title: 'आवाज़ें',
      body: 'आवाज़ें कंप्यूटर से बनी हैं। इन्हें एडिनबरा विश्वविद्यालय के Festival (X11 जैसा लाइसेंस) से बनाया गया है।\n\nहिंदी और संस्कृत: IIT मद्रास DONLab और C-DAC मुंबई की hindi_NSK_diphone। © 2005 Chaitanya Kamisetty, © 2006 Priti Patil। यह आवाज़ और इससे बना ऑडियो GNU GPL, संस्करण 2 या बाद के अंतर्गत हैं, बिना किसी वारंटी के।\n\nअंग्रेज़ी: कार्नेगी मेलन विश्वविद्यालय और HTS कार्यसमूह की cmu_us_slt_arctic_hts (CMU और BSD-3-Clause लाइसेंस)।',
    },
    fonts: {
      title: 'फ़ॉन्ट',
      body: 'Ek Type का Mukta और Tiro Typeworks का Tiro Devanagari Hindi। प्रमाणपत्रों में Noto Project Authors का Noto Sans भी है। सभी SIL Open Font License 1.1 के अंतर्गत हैं।',
    },
    pictures: {
      title: 'चित्र और ध्वनियाँ',
      body: 'चित्र और ध्वनि प्रभाव संकल्प के लिए बनाए गए हैं। आइकन Lucide से हैं।',
    },
    libraries: 'ओपन-सोर्स लाइब्रेरी',
  },
};
