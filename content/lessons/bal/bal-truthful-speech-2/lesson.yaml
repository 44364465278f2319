topicId: 1
order: 2
title:
  hi: दालमा वाली मौसी
  en: A word for the cook
pictureDescription:
  hi: बिभु अपनी थाली लिए रसोइया मौसी से दालमा की तारीफ़ कर रहा है और वे खिलखिला उठी हैं।
  en: Holding his plate, Bibhu praises the school cook’s dalma, and she breaks into a smile.
story:
  hi: |-
    “आज फिर कद्दू!” “मौसी, जल्दी करो!” कटक के पास वाले स्कूल में दोपहर के खाने की कतार रोज़ यही बोलती थी। रसोइया मौसी पसीना पोंछतीं और चुपचाप परोसती जातीं।

    बिभु को उनका दालमा बहुत पसंद था। चार साल से वह थाली चाटकर साफ़ करता था, पर कहा कभी कुछ नहीं। आज उसकी नज़र मौसी की आँखों पर पड़ी। वे धुएँ से लाल थीं।

    कहूँ? दोस्त चापलूस कहेंगे। वह आगे बढ़ गया, फिर पलटा। “मौसी, आपके दालमे में भुने जीरे की खुशबू बहुत अच्छी लगती है। मैं सुबह से इसी का इंतज़ार करता हूँ।”

    पीछे कोई हँसा। पर मौसी की कलछी हवा में रुक गई। “जीरा मैं घर से भूनकर लाती हूँ। सोचती थी, किसी को पता ही नहीं चलता।” उस दिन बरतन माँजते हुए वे गुनगुना रही थीं।
  en: |-
    “Pumpkin again!” “Hurry up, Mausi!” That was all the lunch queue ever said at the school near Cuttack. The cook wiped her forehead and went on serving.

    Bibhu loved her dalma, the thick dal full of vegetables. For four years he had cleaned his plate without a word. Today he noticed that her eyes were red from the smoke.

    Should he say something? His friends would call him a flatterer. He walked on, then turned back. “Mausi, I love the smell of roasted cumin in your dalma. I wait for it all morning.”

    Someone giggled. But the ladle had stopped in the air. “I roast that cumin at home,” she said. “I thought nobody noticed.” That afternoon, she hummed as she scrubbed the pots.
verse:
  devanagari: |-
    प्रियवाक्यप्रदानेन सर्वे तुष्यन्ति जन्तवः ।
    तस्मात्तदेव वक्तव्यं वचने का दरिद्रता ॥
  translit: |-
    priyavākyapradānena sarve tuṣyanti jantavaḥ
    tasmāttadeva vaktavyaṃ vacane kā daridratā
  wordMeanings:
    - word: प्रिय-वाक्य-प्रदानेन
      hi: मीठे बोल बोलने से
      en: by the gift of kind words
    - word: सर्वे
      hi: सभी
      en: all
    - word: तुष्यन्ति
      hi: खुश होते हैं
      en: are pleased
    - word: जन्तवः
      hi: प्राणी
      en: living beings
    - word: तस्मात्
      hi: इसलिए
      en: therefore
    - word: तत्
      hi: वह (मीठा बोल)
      en: that (kind speech)
    - word: एव
      hi: ही
      en: alone
    - word: वक्तव्यम्
      hi: बोलना चाहिए
      en: should be spoken
    - word: वचने
      hi: बोलने में
      en: in words
    - word: का
      hi: कैसी
      en: what
    - word: दरिद्रता
      hi: कमी, कंजूसी
      en: shortage, stinginess
  meaning:
    hi: मीठे बोल से सभी प्राणी खुश होते हैं, इसलिए मीठा ही बोलना चाहिए। भला मीठा बोलने में कैसी कंजूसी?
    en: Kind words make every living being happy, so those are the words to speak. Why be stingy with them?
  source:
    hi: चाणक्यनीति 16.17
    en: Chanakya Niti 16.17
  edition: Chanakya-niti-darpana in 17 chapters (E-bharati Sampat 4111); adhyaya.verse
practice:
  hi: आज मुझे किसी से वह अच्छी बात कहनी है, जो अब तक बस मन में थी।
  en: Today I will tell someone a kind thing that I have only thought until now.
homeTask:
  hi: जिसने आज खाना बनाया, उसे धन्यवाद दो और बताओ कि क्या अच्छा लगा।
  en: Thank whoever cooked today, and tell them what you liked.
questions:
  - key: q1
    prompt:
      hi: बिभु को स्कूल की रसोइया मौसी का दालमा बहुत पसंद है। उसकी कौन-सी बात मौसी को खुश करेगी?
      en: Bibhu loves the dal that the school cook makes. Which words of his will make her happy?
    options:
      - hi: जल्दी करो, मुझे भूख लगी है
        en: Hurry up, I am hungry
      - hi: आपका दालमा बहुत अच्छा है
        en: Your dal is delicious
      - hi: आज फिर वही कद्दू बना दिया
        en: Not the same pumpkin again
      - hi: मुझे बाकी सबसे ज़्यादा देना
        en: Give me more than the others
    correctIndex: 1
    explanation:
      hi: सच्ची तारीफ़ से मौसी को पता चलता है कि कोई उनकी मेहनत पहचानता है।
      en: Honest praise tells her that someone notices her effort.
  - key: q2
    prompt:
      hi: “वचने का दरिद्रता” हमसे क्या पूछता है?
      en: What does “vacane kā daridratā” ask us?
    options:
      - hi: गरीबी से डरना कैसा?
        en: Why be afraid of being poor?
      - hi: वादा करने में देर कैसी?
        en: Why be slow to promise?
      - hi: मीठे बोल में कंजूसी कैसी?
        en: Why be stingy with kind words?
      - hi: चुप रहने में हानि कैसी?
        en: What harm is there in silence?
    correctIndex: 2
    explanation:
      hi: मीठा बोलने में कुछ खर्च नहीं होता, इसलिए उसमें कंजूसी क्यों करें?
      en: Kind words cost nothing, so there is no reason to hold them back.
  - key: q3
    prompt:
      hi: '“सर्वे तुष्यन्ति जन्तवः”: मीठे बोल से सब प्राणी क्या होते हैं?'
      en: '“Sarve tuṣyanti jantavaḥ”: how do kind words make all beings feel?'
    options:
      - hi: खुश
        en: Happy
      - hi: घमंडी
        en: Proud
      - hi: आलसी
        en: Lazy
      - hi: सावधान
        en: Wary
    correctIndex: 0
    explanation:
      hi: तुष्यन्ति यानी खुश होते हैं।
      en: Tuṣyanti means that they are pleased.
  - key: q4
    prompt:
      hi: इनमें से कौन-सी बात चापलूसी नहीं, सच्ची तारीफ़ है?
      en: Which of these is honest praise rather than flattery?
    options:
      - hi: टॉफ़ी पाने के लिए बड़ाई करना
        en: Praising someone to get a toffee
      - hi: बिना देखे ही वाह-वाह करना
        en: Saying wow without looking
      - hi: डाँट से बचने को मीठा बोलना
        en: Talking sweetly to dodge a scolding
      - hi: जो सच में अच्छा लगा, वह बताना
        en: Saying what you really liked
    correctIndex: 3
    explanation:
      hi: सच्ची तारीफ़ सच होती है और बदले में कुछ नहीं माँगती।
      en: Honest praise is true and asks for nothing in return.
