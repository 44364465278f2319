topicId: 6
order: 1
title:
  hi: तीन लंबी साँसें
  en: Three slow breaths
pictureDescription:
  hi: गिरी हुई मीनार के पास मिष्टी आँखें मूँदकर साँस ले रही है और छोटा भाई देख रहा है।
  en: Mishti breathes with her eyes closed beside the fallen tower while her little brother watches.
story:
  hi: |-
    मिष्टी ने मीनार बनाई। ऊँची, और ऊँची! छोटा भाई बाबाई चिल्लाया, “मुझे भी दो!” धड़ाम! मीनार गिर गई।

    मिष्टी के गाल गरम हो गए। मुट्ठियाँ कस गईं।

    उसने आँखें मूँदीं। एक साँस, फूँ। दूसरी साँस, फूँ। तीसरी साँस, फूँ। मुट्ठियाँ खुल गईं।

    “मुझे बुरा लगा, बाबाई। गिराओ मत, गुटके पकड़ाओ।” इस बार दोनों ने हावड़ा का पुल बनाया।
  en: |-
    Mishti built a tower. Higher, higher! “Me too!” yelled little Babai. Crash! Down it came.

    Mishti’s cheeks grew hot. Her fists grew tight.

    She shut her eyes. One breath, whoo. Two breaths, whoo. Three breaths, whoo. Her fists opened.

    “That upset me, Babai. Don’t push. Pass me the blocks.” This time, brother and sister built the Howrah Bridge.
verse:
  devanagari: अक्रोधेन जयेत्क्रोधम् ।
  translit: akrodhena jayetkrodham
  wordMeanings:
    - word: अक्रोधेन
      hi: गुस्सा न करके, शान्त रहकर
      en: by staying calm
    - word: जयेत्
      hi: जीतना चाहिए
      en: one should defeat
    - word: क्रोधम्
      hi: गुस्से को
      en: anger
  meaning:
    hi: गुस्से को शान्त रहकर जीतो।
    en: Beat anger by staying calm.
  source:
    hi: महाभारत, उद्योगपर्व 39.58 (विदुरनीति)
    en: Mahabharata, Udyoga Parva 39.58 (Vidura Niti)
  edition: BORI critical edition
practice:
  hi: आज गुस्सा आए, तो मुझे तीन लंबी साँसें लेनी हैं।
  en: If I feel angry today, I will take three slow breaths.
homeTask:
  hi: घर में किसी को तीन लंबी, धीमी साँसें लेकर दिखाओ।
  en: Show someone at home how you take three long, slow breaths.
questions:
  - key: q1
    prompt:
      hi: मिष्टी की मीनार की तरह तुम्हारी मीनार भी किसी ने गिरा दी। गुस्से में पहले क्या करना ठीक है?
      en: Like Mishti, you are angry that your tower was knocked down. What should you do first?
    options:
      - hi: खिलौनों को लात मारना
        en: Kick the toys about
        picture: kick-blocks
      - hi: रुककर लंबी साँस लेना
        en: Stop and breathe slowly
        picture: breathe
      - hi: ज़ोर से चिल्लाना
        en: Shout loudly
        picture: shout
    correctIndex: 1
    explanation:
      hi: लंबी साँस लेने से गुस्सा ठंडा होने लगता है।
      en: Slow breaths help anger cool down.
  - key: q2
    prompt:
      hi: “अक्रोधेन जयेत् क्रोधम्।” गुस्से को कैसे जीतें?
      en: “Akrodhena jayet krodham.” How do we beat anger?
    options:
      - hi: शांत रहकर
        en: By staying calm
        picture: breathe
      - hi: और गुस्सा करके
        en: By getting angrier
        picture: shout
      - hi: दूसरे को चिढ़ाकर
        en: By teasing someone
        picture: laugh-at-friend
    correctIndex: 0
    explanation:
      hi: अक्रोध यानी गुस्सा न करना, शांत रहना।
      en: Akrodha means staying calm, without anger.
  - key: q3
    prompt:
      hi: दोस्त ने बिना पूछे तुम्हारी गेंद ले ली। क्या करना ठीक है?
      en: A friend took your ball without asking. What should you do?
    options:
      - hi: छीन लेना
        en: Snatch it away
        picture: snatch-toy
      - hi: उसे धक्का देना
        en: Give him a push
        picture: push-ahead
      - hi: शांति से वापस माँगना
        en: Calmly ask for it back
        picture: speak-gently
    correctIndex: 2
    explanation:
      hi: अपनी बात शांति से कहो, तो झगड़ा नहीं बढ़ता।
      en: Saying it calmly stops a fight from growing.
