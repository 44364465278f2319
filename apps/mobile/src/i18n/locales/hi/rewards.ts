import type { rewards as english } from '../en/rewards';
import type { Translation } from '../translation';

export const rewards: Translation<typeof english> = {
  lamp: {
    noStreak: 'अपना दीपक जलाइए',
    lit: 'आज का दीपक जल गया है।',
    unlit: 'आज का दीपक जलाने के लिए कोई पाठ या संकल्प पूरा कीजिए।',
  },
  level: {
    title: 'स्तर: {{level}}',
    remaining: '{{level}} बनने के लिए {{points}} अंक और',
    highest: 'आपने सबसे ऊँचा स्तर पा लिया है।',
  },
  album: {
    title: 'कार्ड संग्रह',
    count: '{{total}} में से {{earnedCount}}',
    showAll: 'सभी {{total}} कार्ड देखें',
    showFewer: 'कम दिखाएँ',
    locked: 'बंद कार्ड',
    earnedOn: '{{date}} को मिला',
  },
  rarity: { common: 'मिट्टी का कार्ड', rare: 'नीला कार्ड', epic: 'सुनहरा कार्ड' },
  rule: {
    firstPoint: { short: 'पहले अंक पर', full: 'अपने पहले अंक कमाइए।' },
    level: { full: '{{points}} अंक पाकर {{level}} बनिए।' },
    streak: { full: 'लगातार {{dayCount}} दिन दीपक जलाइए।' },
    topic: {
      short: 'घर के सारे काम',
      full: '“{{topic}}” के घर के हर काम की पुष्टि अभिभावक से कराइए।',
    },
    'first-task': { short: 'घर का पहला काम', full: 'घर के एक काम की पुष्टि अभिभावक से कराइए।' },
    'first-verse': { short: 'श्लोक बोलने पर', full: 'कोई श्लोक 70% या उससे अधिक सही बोलिए।' },
    'first-contest': { short: 'पहली प्रतियोगिता', full: 'किसी प्रतियोगिता में भाग लीजिए।' },
    unknown: { short: 'नया कार्ड', full: 'यह कार्ड कैसे मिलेगा, जानने के लिए ऐप अपडेट कीजिए।' },
  },
  reveal: {
    title: 'आपको नया कार्ड मिला!',
    levelTitle: 'नया स्तर: {{level}}!',
    collected: '{{total}} में से {{earnedCount}} कार्ड मिल चुके',
    nextCard: 'अगला कार्ड',
    seeAlbum: 'मेरा संग्रह देखें',
  },
  booklet: {
    title: 'प्रश्न-पुस्तिका',
    open: '{{stage}} वर्ग के प्रश्न',
    description: 'हर विषय · उत्तर सहित',
    stage: 'वर्ग',
    questionCount_one: '{{count}} प्रश्न',
    questionCount_other: '{{count}} प्रश्न',
    showAnswer: 'उत्तर देखें',
    hideAnswer: 'उत्तर छिपाएँ',
    notStored: 'यह पुस्तिका अभी फ़ोन में नहीं है',
    empty: 'यहाँ अभी कोई प्रश्न नहीं है',
  },
  certificates: {
    title: 'प्रमाणपत्र',
    viewerTitle: 'प्रमाणपत्र',
    name: 'वार्षिक महाप्रतियोगिता {{year}}',
    ranked: '{{stage}} वर्ग में स्थान {{rank}}',
    unranked: '{{stage}} वर्ग में पूरी की',
    share: '{{year}} का प्रमाणपत्र साझा करें',
    image: '{{name}} का प्रमाणपत्र: {{contest}}',
    emptyTitle: 'अभी कोई प्रमाणपत्र नहीं',
    emptyDescription: 'वार्षिक प्रतियोगिता पूरी करने पर सबको मिलता है।',
    notStored: 'यह प्रमाणपत्र अभी फ़ोन में नहीं है',
    stored: 'इस फ़ोन में सहेजा गया है। छापने या कॉपी रखने के लिए साझा कीजिए।',
  },
};
