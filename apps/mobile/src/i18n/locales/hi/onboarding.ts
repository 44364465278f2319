import type { onboarding as english } from '../en/onboarding';
import type { Translation } from '../translation';

export const onboarding: Translation<typeof english> = {
  welcome: {
    title: 'रोज़ एक कहानी, एक श्लोक,\nएक छोटा-सा संकल्प',
    description: 'कक्षा 1–12 के लिए अच्छे संस्कारों के पाठ, हिंदी और अंग्रेज़ी में।',
    note: 'अभिभावक या शिक्षक साइन इन करें। मुफ़्त, बिना विज्ञापन।',
    signIn: 'Apple से साइन इन करें',
    signInFailed: 'साइन इन नहीं हो पाया। फिर से कोशिश कीजिए।',
    privacy: 'निजता नीति',
  },
  role: {
    title: 'आपकी भूमिका क्या है?',
    description: 'इसी के अनुसार हम ऐप तैयार करेंगे।',
    parent: { title: 'मैं अभिभावक हूँ', description: 'बच्चों को जोड़ें, उनकी प्रगति देखें' },
    teacher: { title: 'मैं शिक्षक हूँ', description: 'कक्षा बनाएँ, प्रतियोगिता कराएँ' },
  },
  child: {
    addTitle: 'बच्चा जोड़ें',
    editTitle: 'प्रोफ़ाइल बदलें',
    picture: 'चित्र',
    pictureOption: 'चित्र {{number}}',
    name: 'नाम',
    nameError: {
      empty: 'खाली जगह नहीं, नाम लिखिए।',
      tooLong: 'नाम में अधिक से अधिक {{maxLength}} अक्षर रखिए।',
      invalidCharacter: 'नाम एक ही पंक्ति में, बिना टैब के लिखिए।',
    },
    stage: 'वर्ग: {{stage}}',
    stageDescription: {
      shishu: 'बड़े चित्र और आवाज़',
      bal: 'छोटी कहानियाँ, सरल श्लोक',
      kishor: 'जीवन के प्रसंग और चिंतन',
      tarun: 'ग्रंथों का अध्ययन और आत्मनिरीक्षण',
    },
    consent: 'सहेजकर आप सहमति देते हैं कि हम यह नाम, कक्षा और पढ़ाई की प्रगति रखें। आवाज़ कभी नहीं रखी जाती।',
  },
  deleteChild: {
    open: 'प्रोफ़ाइल हटाएँ',
    title: '{{name}} की प्रोफ़ाइल हटाएँ?',
    description:
      'साथ में {{lessons}} की प्रगति, {{points}} और {{cards}} भी मिट जाएँगे। इन्हें वापस नहीं लाया जा सकेगा।',
    lessons_one: '{{count}} पाठ',
    lessons_other: '{{count}} पाठों',
    cards_one: '{{count}} कार्ड',
    cards_other: '{{count}} कार्ड',
    confirm: 'हटाएँ',
    cancel: 'रहने दें',
  },
  discard: {
    title: 'बिना सहेजे लौटें?',
    description: 'आपने जो भरा है, वह मिट जाएगा।',
    confirm: 'लौटें',
    cancel: 'यहीं रहें',
  },
  picker: { title: 'आज कौन सीखेगा?', parentArea: 'अभिभावकों के लिए' },
  gate: {
    title: 'केवल अभिभावकों के लिए',
    description: 'आगे बढ़ने के लिए जोड़ का उत्तर दीजिए।',
    answer: 'आपका उत्तर: {{answer}}',
    open: 'खोलें',
    wrongAnswer: 'अब यह हल कीजिए',
  },
};
