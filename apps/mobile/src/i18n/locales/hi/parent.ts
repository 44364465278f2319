import type { parent as english } from '../en/parent';
import type { Translation } from '../translation';

export const parent: Translation<typeof english> = {
  title: 'अभिभावकों के लिए',
  unknownTask: 'घर का एक काम',
  pending: {
    title_one: 'क्या {{name}} ने यह किया?',
    title_other: 'क्या {{name}} ने ये किए?',
    points_one: '+{{points}} अंक',
    points_other: 'हर एक पर +{{points}} अंक',
    promisedToday: 'आज का संकल्प',
    promisedOn: '{{day}} का संकल्प',
    daysLeft_one: '{{count}} दिन बाकी',
    daysLeft_other: '{{count}} दिन बाकी',
    confirm: 'पुष्टि करें',
    notYet: 'अभी नहीं',
    confirmed: '{{name}} को +{{points}} अंक',
    kept_one: 'काम सूची में रहेगा। आज आख़िरी दिन है।',
    kept_other: 'काम सूची में रहेगा। अभी {{count}} दिन बाकी हैं।',
    emptyTitle: 'किसी काम की पुष्टि बाकी नहीं',
    emptyDescription: 'पाठ में लिया {{name}} का हर संकल्प यहाँ दिखेगा।',
  },
  progress: 'विषयवार प्रगति',
  history: {
    title: 'घर के पिछले काम',
    confirmed: '{{date}} को पुष्टि हुई',
    expired: '{{date}} का संकल्प · समय निकल गया',
  },
  classes: {
    title: 'स्कूल की कक्षाएँ',
    visibility: 'शिक्षक को {{name}} के नतीजे दिखते हैं',
    leave: 'छोड़ें',
    leaveNamed: '{{className}} छोड़ें',
    leaveTitle: '{{className}} छोड़ दें?',
    leaveDescription:
      '{{name}} को इस कक्षा की साप्ताहिक प्रतियोगिताएँ नहीं मिलेंगी। अंक बने रहेंगे, और कक्षा के कोड से फिर जुड़ सकते हैं।',
    leaveConfirm: 'कक्षा छोड़ें',
    left: '{{name}} अब {{className}} में नहीं है',
  },
  speechModel: {
    title: 'बोलने का अभ्यास चालू करें',
    description:
      'श्लोक बोलकर जाँचने के लिए फ़ोन का हिंदी स्पीच पैक चाहिए। इसे एक बार डाउनलोड करें; आवाज़ फ़ोन से बाहर नहीं जाती।',
    requested: 'फ़ोन स्पीच पैक डाउनलोड कर लेगा।',
    failed: 'स्पीच पैक डाउनलोड नहीं हो सका। वाई-फ़ाई पर फिर कोशिश करें।',
  },
  editProfile: '{{name}} की प्रोफ़ाइल बदलें',
  settings: 'सेटिंग और खाता',
};
