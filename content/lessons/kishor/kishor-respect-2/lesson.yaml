topicId: 3
order: 2
title:
  hi: तीसरी पंक्ति
  en: The third line
pictureDescription:
  hi: मावी हाथ में डस्टर लिए गणित के शिक्षक से बोर्ड पर बने तराज़ू के बारे में पूछ रही है।
  en: Duster in hand, Mawii asks her maths teacher about the scales he has drawn on the blackboard.
story:
  hi: |-
    “सबको समझ आ गया?” राल्ते सर ने पूछा। पूरी कक्षा ने सिर हिलाया, मावी ने भी। पर तीसरी पंक्ति में जोड़ का चिह्न अचानक घटाव कैसे बन गया, यह उसके पल्ले नहीं पड़ा था।

    आइज़ोल में उसकी दादी ने सिखाया था कि बड़ों को टोकते नहीं। ऊपर से सहेली बोली, “बस रट ले, बराबर के उस पार जाते ही चिह्न बदल जाता है। अंक पूरे मिलेंगे। पूछेगी, तो सब बुद्धू समझेंगे।”

    छुट्टी के बाद मावी बोर्ड साफ़ करने रुक गई। उसने सब मिटा दिया, बस तीसरी पंक्ति छोड़ दी।

    “वह रह गई,” सर ने कॉपियाँ समेटते हुए कहा।

    “सर, मैंने दो बार ख़ुद करके देखा। उत्तर आ जाता है, पर चिह्न बदलता क्यों है?”

    सर ने कॉपियाँ रख दीं। मावी का दिल धड़कने लगा। उन्होंने खड़िया उठाकर एक तराज़ू बनाया। “दोनों पलड़ों से पाँच-पाँच निकाल दो। अब क्या बचा?”

    “तो कुछ उस पार जाता ही नहीं! और गुणा हो, तब?”

    सर हँस पड़े। “छह साल से इस सवाल की राह देख रहा हूँ।” उस दिन उसकी बस छूट गई।

    अगली सुबह बोर्ड पर तराज़ू पहले से बना था। सर ने पूछा, “कल किस-किस ने यों ही सिर हिलाया था?” धीरे-धीरे उन्नीस हाथ उठे। एक हाथ उसकी सहेली का था।
  en: |-
    “Everyone follow?” asked Mister Ralte. The whole class nodded, Mawii included. But she had no idea why the plus in the third line had suddenly become a minus.

    Her grandmother in Aizawl had taught her never to interrupt an elder. And her friend said, “Just memorise it. Cross the equals sign, change the sign. You’ll get full marks. Ask, and they’ll think you’re slow.”

    After school Mawii stayed to clean the board. She wiped away everything except the third line.

    “You’ve missed a bit,” he said, gathering notebooks.

    “Sir, I’ve tried it twice by myself. I get the answer. But why does the sign change?”

    He put the notebooks down. Her heart thumped. Then he took some chalk and drew a pair of scales. “Take five away from both pans. What’s left?”

    “So nothing really crosses over! What if it’s multiplication?”

    He laughed. “Six years I’ve been waiting for that question.” She missed her bus.

    Next morning the scales were already on the board. “Who nodded yesterday without understanding?” he asked. Slowly, nineteen hands went up. One was her friend’s.
verse:
  devanagari: |-
    तद्विद्धि प्रणिपातेन परिप्रश्नेन सेवया ।
    उपदेक्ष्यन्ति ते ज्ञानं ज्ञानिनस्तत्त्वदर्शिनः ॥
  translit: |-
    tadviddhi praṇipātena paripraśnena sevayā
    upadekṣyanti te jñānaṃ jñāninastattvadarśinaḥ
  wordMeanings:
    - word: तत्
      hi: उस (ज्ञान) को
      en: that (knowledge)
    - word: विद्धि
      hi: जानो
      en: learn
    - word: प्रणिपातेन
      hi: विनम्र प्रणाम से
      en: by bowing humbly
    - word: परिप्रश्नेन
      hi: भली-भाँति प्रश्न पूछकर
      en: by asking thorough questions
    - word: सेवया
      hi: सेवा से
      en: by service
    - word: उपदेक्ष्यन्ति
      hi: उपदेश देंगे, सिखाएँगे
      en: will teach
    - word: ते
      hi: तुम्हें
      en: to you
    - word: ज्ञानम्
      hi: ज्ञान
      en: knowledge
    - word: ज्ञानिनः
      hi: ज्ञानी लोग
      en: the wise
    - word: तत्त्वदर्शिनः
      hi: सत्य को देख चुके
      en: who have seen the truth
  meaning:
    hi: उस ज्ञान को विनम्रता से, भली-भाँति प्रश्न पूछकर और सेवा करके पाओ। सत्य को जानने वाले ज्ञानी तुम्हें वह ज्ञान सिखाएँगे।
    en: Gain that knowledge through humility, through searching questions and through service. The wise, who have seen the truth, will teach it to you.
  source:
    hi: श्रीमद्भगवद्गीता 4.34
    en: Bhagavad Gita 4.34
  edition: Standard 700-verse text (Advaita Sharada); adhyaya.verse
reflection:
  hi: ऐसी कौन-सी बात है जिस पर तुमने बिना समझे सिर हिला दिया? पूछने से तुम्हें क्या रोकता है?
  en: What have you nodded at without understanding? What stops you from asking?
practice:
  hi: आज मुझे एक न समझी बात पर पहले ख़ुद कोशिश करनी है, फिर आदर से पूछना है।
  en: Today I will try one confusing thing myself, and then ask about it politely.
homeTask:
  hi: घर में बताओ कि आज तुमने कौन-सा सवाल पूछा, और उसका जवाब अपने शब्दों में समझाओ।
  en: Tell your family one question you asked today, and explain the answer in your own words.
questions:
  - key: q1
    prompt:
      hi: मावी का गणित का उत्तर सही आ रहा था। फिर भी उसने शिक्षक से सवाल क्यों पूछा?
      en: Mawii was already getting the right answer in maths. Why did she still question her teacher?
    options:
      - hi: वह शिक्षक की गलती पकड़ना चाहती थी
        en: To catch him in a mistake
      - hi: वह परीक्षा के सवाल जानना चाहती थी
        en: To find out the exam questions
      - hi: वह नियम का कारण समझना चाहती थी
        en: To learn why the rule works
      - hi: वह सहेली से आगे दिखना चाहती थी
        en: To look cleverer than her friend
    correctIndex: 2
    explanation:
      hi: रटने से उत्तर मिल जाता है, पर समझ “क्यों” पूछने से आती है।
      en: Memorising gives an answer. Asking why gives understanding.
  - key: q2
    prompt:
      hi: गीता के “प्रणिपातेन परिप्रश्नेन सेवया” में ज्ञान पाने के कौन-से तीन साधन हैं?
      en: Which three ways to knowledge are named in “praṇipātena paripraśnena sevayā”?
    options:
      - hi: मौन, उपवास और यात्रा
        en: Silence, fasting, pilgrimage
      - hi: रटना, लिखना और दोहराना
        en: Memorising, writing, revising
      - hi: प्रतिभा, धन और भाग्य
        en: Talent, wealth, good fortune
      - hi: विनम्रता, प्रश्न और सेवा
        en: Humility, questions, service
    correctIndex: 3
    explanation:
      hi: गीता विनम्रता और सेवा के साथ प्रश्न पूछने को भी ज़रूरी मानती है।
      en: The Gita puts questioning right beside humility and service.
  - key: q3
    prompt:
      hi: गीता में “परिप्रश्न” कैसा प्रश्न है?
      en: In the Gita, what kind of question is a “paripraśna”?
    options:
      - hi: बात की तह तक जाने वाला
        en: One that goes deep
      - hi: सामने वाले को फँसाने वाला
        en: One that sets a trap
      - hi: कक्षा का समय काटने वाला
        en: One that wastes time
      - hi: अपना ज्ञान जताने वाला
        en: One that shows off
    correctIndex: 0
    explanation:
      hi: परिप्रश्न का अर्थ है समझने के लिए हर ओर से पूछना।
      en: Paripraśna is asking thoroughly, from every side, in order to understand.
  - key: q4
    prompt:
      hi: तुम्हें लगता है कि शिक्षिका ने बोर्ड पर एक संख्या गलत लिखी है। क्या करना सबसे ठीक है?
      en: You think your teacher has written a wrong number on the board. What is best?
    options:
      - hi: चुपचाप वही संख्या कॉपी में उतार लेना
        en: Quietly copy it just as it is
      - hi: आदर से पूछना कि यह संख्या कैसे आई
        en: Politely ask how she got that number
      - hi: ज़ोर से कहना कि उन्हें नहीं आता
        en: Call out that she can’t do it
      - hi: बाद में फ़ोटो दोस्तों को भेज देना
        en: Send friends a photo of it later
    correctIndex: 1
    explanation:
      hi: विनम्र प्रश्न से भूल पकड़ में आ जाती है, चाहे वह उनकी हो या तुम्हारी।
      en: A polite question uncovers the mistake, whether it is hers or yours.
