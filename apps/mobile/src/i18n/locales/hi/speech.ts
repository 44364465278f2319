import type { speech as english } from '../en/speech';
import type { Translation } from '../translation';

export const speech: Translation<typeof english> = {
  title: 'अब आप बोलिए',
  privacy: 'आपकी आवाज़ न सहेजी जाती है, न भेजी जाती है।',
  unavailable: 'इस फ़ोन पर बोलने का अभ्यास उपलब्ध नहीं है।',
  introduction: {
    title: 'श्लोक बोलकर सुनाइए',
    description: 'यह फ़ोन सुनकर बताएगा कि कितने शब्द सही रहे। इसके लिए माइक्रोफ़ोन चाहिए।',
    action: 'माइक्रोफ़ोन चालू करें',
  },
  denied: {
    title: 'माइक्रोफ़ोन बंद है',
    description:
      'श्लोक सुनने के लिए इसकी ज़रूरत है। अभिभावक इसे सेटिंग में चालू कर सकते हैं। बाकी पाठ इसके बिना भी चलेगा।',
  },
  silence: {
    title: 'आपकी आवाज़ सुनाई नहीं दी',
    description: 'फ़ोन थोड़ा पास लाइए और श्लोक ज़ोर से बोलिए।',
  },
  interrupted: {
    title: 'सुनना रुक गया',
    description: 'तैयार होने पर फिर से शुरू कीजिए।',
  },
  listening: {
    title: 'हम सुन रहे हैं…',
    remaining_one: '{{count}} सेकंड बाकी',
    remaining_other: '{{count}} सेकंड बाकी',
    finish: 'मैंने बोल लिया',
  },
  result: {
    match: 'मेल',
    score: '{{score}}% मेल',
    perfect: 'हर शब्द सही, {{name}}!',
    passed: 'बहुत बढ़िया, {{name}}!',
    retry: 'अच्छी शुरुआत। एक बार और सुनिए।',
    wordCount: '{{wordCount}} में से {{matchedCount}} शब्द मिले',
    wordMatched: '{{word}}, मिला',
    wordMissed: '{{word}}, नहीं मिला',
  },
  repeat: {
    start: 'सुनें और दोहराएँ',
    listen: 'सुनिए…',
    speak: 'अब आपकी बारी। दोहराइए।',
  },
  review: {
    title: 'श्लोक दोहराएँ',
    description: '“{{title}}” से। पहले सुनिए, फिर खुद बोलिए।',
    saved: 'श्लोक दोहरा लिया। शाबाश!',
  },
};
