topicId: 5
order: 3
title:
  hi: खरगोश के दो कान
  en: Two bunny ears
pictureDescription:
  hi: शिक्षक घुटनों के बल बैठकर निमा को जूते का फीता बाँधना सिखा रहे हैं।
  en: A teacher kneels to show Nima how to tie a shoelace.
story:
  hi: |-
    निमा का फीता रोज़ खुलता। वह रोज़ बैठी रहती। कोई आएगा, बाँध देगा।

    आज कोई नहीं आया। गंगटोक की धूप में सब खेल रहे थे।

    निमा उठी और सर के पास गई। “बाँधिए मत, मुझे सिखाइए।”

    “खरगोश का एक कान, दूसरा कान। घुमाओ और खींचो!”

    फीता फिसला। फिर फिसला। फिर बँध गया! एक कान छोटा, एक बड़ा। पर बाँधा निमा ने था।
  en: |-
    Every day Nima’s shoelace came undone. Every day she sat and waited for help.

    Today nobody came. Everyone was playing in the Gangtok sunshine.

    Nima got up and went to her teacher. “Don’t tie it, Sir. Teach me.”

    “One bunny ear, two bunny ears. Cross and pull!”

    It slipped. It slipped again. Then it held! One ear short, one ear long, and all her own work.
verse:
  devanagari: उत्तिष्ठत जाग्रत प्राप्य वरान्निबोधत ।
  translit: uttiṣṭhata jāgrata prāpya varānnibodhata
  wordMeanings:
    - word: उत्तिष्ठत
      hi: उठो
      en: get up
    - word: जाग्रत
      hi: जागो
      en: be awake
    - word: प्राप्य
      hi: पाकर, पास जाकर
      en: having reached
    - word: वरान्
      hi: श्रेष्ठ जनों (गुरुओं) को
      en: the best ones (teachers)
    - word: निबोधत
      hi: सीखो, समझो
      en: learn, understand
  meaning:
    hi: उठो, जागो और अच्छे गुरुओं के पास जाकर सीखो।
    en: Get up! Be awake! Go to good teachers and learn.
  source:
    hi: कठोपनिषद् 1.3.14
    en: Katha Upanishad 1.3.14
  edition: Traditional adhyaya.valli.verse numbering; 3.14 in the e-text, which counts the vallis continuously
practice:
  hi: आज मुझे किसी बड़े से एक नया काम सीखना है।
  en: Today I will ask a grown-up to teach me something new.
homeTask:
  hi: किसी बड़े से फीता बाँधना या बटन लगाना सीखो, फिर खुद करो।
  en: Ask a grown-up to show you laces or buttons, then do it yourself.
questions:
  - key: q1
    prompt:
      hi: निमा की तरह तुम्हें फीता बाँधना नहीं आता। सीखने के लिए क्या करना होगा?
      en: Like Nima, you cannot tie your laces. What will help you learn?
    options:
      - hi: शिक्षक से पूछना
        en: Ask a teacher to show you
        picture: ask-teacher
      - hi: बैठकर राह देखना
        en: Sit and wait for help
        picture: stay-seated
      - hi: बैठकर रोते रहना
        en: Sit and cry
        picture: cry
    correctIndex: 0
    explanation:
      hi: पूछने और खुद करके देखने से ही नया काम आता है।
      en: We learn by asking and then trying for ourselves.
  - key: q2
    prompt:
      hi: “उत्तिष्ठत, जाग्रत” क्या करने को कहता है?
      en: What does “Uttishthata, jagrata” tell us to do?
    options:
      - hi: लेटो, सो जाओ
        en: Lie down, sleep
        picture: sleep
      - hi: नाचो, गाओ
        en: Dance and sing
        picture: dance
      - hi: उठो, जागो
        en: Get up, wake up
        picture: wake-up
    correctIndex: 2
    explanation:
      hi: उत्तिष्ठत यानी उठो, और जाग्रत यानी जागो।
      en: Uttishthata means get up, and jagrata means be awake.
  - key: q3
    prompt:
      hi: कल के लिए बस्ता लगाना है। खुद सीखने के लिए क्या करना होगा?
      en: Your bag needs packing for tomorrow. How will you learn to do it?
    options:
      - hi: माँ पर छोड़ देना
        en: Leave it to Mother
        picture: leave-to-mother
      - hi: खुद बस्ता लगाना
        en: Pack it by yourself
        picture: pack-bag
      - hi: फ़ोन चलाते रहना
        en: Play on the phone
        picture: play-phone
    correctIndex: 1
    explanation:
      hi: अपना काम खुद करने से वह आसान होता जाता है।
      en: A job gets easier each time you do it yourself.
