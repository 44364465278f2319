topicId: 2
order: 3
title:
  hi: लुढ़कती गेंद
  en: The rolling ball
pictureDescription:
  hi: चिन्मयी मैदान में अकेले खड़े नए लड़के तोम्बा की ओर गेंद लुढ़का रही है।
  en: Chinmayi rolls her ball to Tomba, the new boy standing alone in the playground.
story:
  hi: |-
    बेंगलुरु के स्कूल में नया लड़का आया, तोम्बा। उसे कन्नड़ नहीं आती थी। सब खेलते, वह अकेला खड़ा रहता।

    “वह तो बोलता ही नहीं,” सहेली बोली।

    चिन्मयी ने उसकी उदास आँखें देखीं। वह मुस्कुराई और अपनी गेंद लुढ़का दी। लुढ़क, लुढ़क, लुढ़क।

    गेंद रुकी। तोम्बा झुका। गेंद लौट आई! लुढ़क, लुढ़क, लुढ़क।

    घंटी बजने तक दोनों बिना बोले खेलते रहे।
  en: |-
    Tomba was new at school in Bengaluru. He knew no Kannada. Everyone played. He stood alone.

    “He never even talks,” said a girl.

    Chinmayi looked at his sad eyes. She smiled and sent her ball across. Roll, roll, roll.

    The ball stopped. Tomba bent down. Back it came! Roll, roll, roll.

    They played until the bell, without a single word.
verse:
  devanagari: मित्रस्य चक्षुषा समीक्षामहे ।
  translit: mitrasya cakṣuṣā samīkṣāmahe
  wordMeanings:
    - word: मित्रस्य
      hi: दोस्त की
      en: of a friend
    - word: चक्षुषा
      hi: आँख से, नज़र से
      en: with the eye
    - word: समीक्षामहे
      hi: हम (एक-दूसरे को) देखते हैं
      en: we look (at one another)
  meaning:
    hi: हम एक-दूसरे को दोस्त की नज़र से देखते हैं।
    en: We look at one another with the eyes of a friend.
  source:
    hi: शुक्ल यजुर्वेद 36.18
    en: Shukla Yajurveda 36.18
  edition: Vajasaneyi Samhita, Madhyandina recension; adhyaya.kandika, last sentence
practice:
  hi: आज मुझे किसी अकेले बच्चे को खेल में बुलाना है।
  en: Today I will ask a child who is alone to play.
homeTask:
  hi: किसी नए बच्चे को खेल में बुलाओ और घर पर उसका नाम बताओ।
  en: Invite someone new to play, and tell your family their name.
questions:
  - key: q1
    prompt:
      hi: नया लड़का तोम्बा अकेला खड़ा है। तुम्हें क्या करना चाहिए?
      en: Tomba, the new boy, stands alone. What should you do?
    options:
      - hi: अकेले खेलते रहना
        en: Keep playing alone
        picture: play-alone
      - hi: दूसरों से बातें करना
        en: Chat with the others
        picture: chat
      - hi: खेल में बुलाना
        en: Ask him to come and play
        picture: invite-to-play
    correctIndex: 2
    explanation:
      hi: साथ खेलने के लिए एक ही भाषा आना ज़रूरी नहीं।
      en: You do not need the same language to play together.
  - key: q2
    prompt:
      hi: “मित्रस्य चक्षुषा” में दोस्त के किस अंग की बात है?
      en: “Mitrasya chakshusha” speaks of which part of a friend?
    options:
      - hi: हाथ
        en: Hand
        picture: hand
      - hi: आँख
        en: Eye
        picture: eye
      - hi: पैर
        en: Foot
        picture: foot
    correctIndex: 1
    explanation:
      hi: चक्षु यानी आँख। हम सबको दोस्त की नज़र से देखें।
      en: Chakshu means eye. We look at everyone with a friend’s eyes.
  - key: q3
    prompt:
      hi: खेलते-खेलते एक बच्चा गिर गया। क्या करना ठीक है?
      en: A boy falls down while playing. What should you do?
    options:
      - hi: हाथ देकर उसे उठाना
        en: Stop and help him up
        picture: help-friend
      - hi: उसे देखकर हँसना
        en: Point and laugh
        picture: laugh-at-friend
      - hi: आगे बढ़ जाना
        en: Just walk on
        picture: walk-away
    correctIndex: 0
    explanation:
      hi: दोस्त की नज़र से देखो, तो उसका दर्द दिखता है।
      en: A friend’s eyes notice when someone is hurt.
