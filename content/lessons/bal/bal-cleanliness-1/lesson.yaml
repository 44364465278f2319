topicId: 4
order: 1
title:
  hi: सुनहरी पहाड़ियाँ
  en: The golden hills
pictureDescription:
  hi: स्कूल के लिए तैयार यामी अपनी माँ के साथ पहाड़ियों पर उगता सूरज देख रही है।
  en: Ready for school, Yami watches the sun rise over the hills with her mother.
story:
  hi: |-
    पों-पों! ईटानगर की ढलान पर स्कूल की गाड़ी मुड़ी और ओझल हो गई। यामी एक जूता हाथ में लिए खड़ी रह गई। इस महीने यह तीसरी बार हुआ था।

    “मेरी घड़ी खराब है,” उसने जम्हाई ली। माँ बोलीं, “घड़ी तो बजी थी। रात को कार्टून कब तक चले थे? एक हफ़्ता जल्दी सोकर देखो।”

    पहली रात बड़ी मुश्किल थी। कहानी बीच में थी, फिर भी यामी ने टीवी बंद कर दिया। देर तक करवटें बदलती रही। दूसरी रात नींद कुछ जल्दी आई। पाँचवीं सुबह आँख घड़ी से पहले खुल गई।

    वह तैयार होकर बाहर आई। नीली पहाड़ियाँ एक-एक करके सुनहरी हो रही थीं। “माँ! यह आज ही हुआ है?” माँ हँस पड़ीं, “रोज़ होता है।” उस दिन यामी ने गाड़ी का इंतज़ार किया।
  en: |-
    Honk, honk! The school van turned down the slope in Itanagar and vanished. Yami was left standing with one shoe in her hand. It was the third time that month.

    “My alarm clock is broken,” she yawned. “It rang,” said her mother. “How late did the cartoons go on? Try sleeping early for one week.”

    The first night was hard. Yami switched off the television in the middle of a story, and tossed and turned. The second night, sleep came sooner. On the fifth morning, she woke before the alarm.

    She dressed and stepped outside. One by one, the blue hills were turning gold. “Is this something special, just for today?” Her mother laughed. “It happens every day.” That morning, it was Yami who waited for the van.
verse:
  devanagari: ब्राह्मे मुहूर्त उत्तिष्ठेत् स्वस्थो रक्षार्थमायुषः ।
  translit: brāhme muhūrta uttiṣṭhet svastho rakṣārthamāyuṣaḥ
  wordMeanings:
    - word: ब्राह्मे
      hi: ब्राह्म, सूरज उगने से पहले के
      en: called brahma, before sunrise
    - word: मुहूर्ते
      hi: समय में
      en: in the hour
    - word: उत्तिष्ठेत्
      hi: उठना चाहिए
      en: should get up
    - word: स्वस्थः
      hi: स्वस्थ व्यक्ति
      en: a healthy person
    - word: रक्षार्थम्
      hi: रक्षा के लिए
      en: for the protection
    - word: आयुषः
      hi: आयु की, जीवन की
      en: of life
  meaning:
    hi: स्वस्थ व्यक्ति को अपनी आयु की रक्षा के लिए सूरज उगने से पहले उठना चाहिए। (जल्दी उठने के लिए जल्दी सोओ; बच्चों की नींद पूरी होना ज़रूरी है।)
    en: "To protect life and health, a healthy person should get up before sunrise. (Early rising starts with an early bedtime: children need a full night's sleep.)"
  source:
    hi: अष्टाङ्गहृदय, सूत्रस्थान 2.1
    en: Ashtanga Hridaya, Sutrasthana 2.1
  edition: GRETIL e-text numbering; adhyaya.verse, first half
practice:
  hi: आज मुझे समय पर सोना है, ताकि सुबह नींद पूरी करके उठ सकूँ।
  en: Tonight I will go to bed on time so that I wake up rested.
homeTask:
  hi: सोने से एक घंटा पहले टीवी और फ़ोन बंद करो और तय समय पर बिस्तर में जाओ।
  en: Switch off screens an hour before bed, and go to bed at the agreed time.
questions:
  - key: q1
    prompt:
      hi: देर रात तक कार्टून देखने वाली यामी घड़ी बजने पर भी नहीं उठती और गाड़ी छूट जाती है। असली कारण क्या है?
      en: After late-night cartoons, Yami sleeps through her alarm and misses the van. What is the real cause?
    options:
      - hi: उसकी घड़ी बजती ही नहीं है
        en: Her alarm clock never rings
      - hi: उसकी नींद पूरी नहीं होती
        en: She gets too little sleep
      - hi: गाड़ी समय से पहले आ जाती है
        en: The van comes too early
      - hi: उसका स्कूल बहुत दूर है
        en: Her school is too far away
    correctIndex: 1
    explanation:
      hi: देर से सोने पर सुबह तक नींद पूरी नहीं होती।
      en: Late nights mean that she has not slept enough by morning.
  - key: q2
    prompt:
      hi: “ब्राह्म मुहूर्त” दिन का कौन-सा समय है?
      en: What time of day is the “brāhma muhūrta”?
    options:
      - hi: ठीक दोपहर में
        en: Exactly at noon
      - hi: सूरज डूबने के बाद
        en: Just after sunset
      - hi: सूरज उगने से पहले
        en: Before sunrise
      - hi: ठीक आधी रात को
        en: Around midnight
    correctIndex: 2
    explanation:
      hi: सूरज उगने से पहले के शांत समय को ब्राह्म मुहूर्त कहते हैं।
      en: It is the quiet time before the sun comes up.
  - key: q3
    prompt:
      hi: “रक्षार्थमायुषः” के अनुसार जल्दी उठना किसकी रक्षा के लिए है?
      en: By “rakṣārthamāyuṣaḥ”, what does early rising protect?
    options:
      - hi: जीवन और सेहत की
        en: Life and health
      - hi: घर और सामान की
        en: Home and goods
      - hi: खेत और फ़सल की
        en: Fields and crops
      - hi: नाम और इज़्ज़त की
        en: Name and honour
    correctIndex: 0
    explanation:
      hi: आयुषः यानी आयु की। अच्छी दिनचर्या से शरीर स्वस्थ रहता है।
      en: Āyuṣaḥ means of life. A good routine keeps the body well.
  - key: q4
    prompt:
      hi: कबीर कल से जल्दी उठना चाहता है। उसे सबसे पहले क्या बदलना चाहिए?
      en: Kabir wants to start waking early. What should he change first?
    options:
      - hi: नींद के घंटे घटा दे
        en: Sleep fewer hours
      - hi: दो-तीन अलार्म लगाए
        en: Set several alarms
      - hi: सुबह कड़क चाय पिए
        en: Drink strong tea
      - hi: रात को जल्दी सोए
        en: Go to bed earlier
    correctIndex: 3
    explanation:
      hi: बच्चों को पूरी नींद चाहिए, इसलिए जल्दी उठने की शुरुआत जल्दी सोने से होती है।
      en: Children need a full night’s sleep, so early rising begins with an early bedtime.
