topicId: 1
order: 2
title:
  hi: दूध किसने गिराया?
  en: Who spilled the milk?
pictureDescription:
  hi: मीनू गिरे हुए दूध के पास अम्मा को सच बता रही है और बिल्ली देख रही है।
  en: Meenu tells Amma the truth beside the spilled milk while the cat looks on.
story:
  hi: |-
    छपाक! मीनू की कोहनी लगी और दूध का गिलास लुढ़क गया। बिल्ली आई और चाटने लगी। लप, लप, लप।

    अम्मा दौड़ी आईं। “शैतान बिल्ली! चल, बाहर!”

    बिल्ली के कान झुक गए। मीनू चुप रहती, तो किसी को पता न चलता।

    “अम्मा, दूध मुझसे गिरा।” वह पोंछा उठा लाई।

    इधर पोंछा, उधर पोंछा। बिल्ली बोली, “म्याऊँ!”
  en: |-
    Splash! Meenu’s elbow knocked the milk over. Along came the cat. Lap, lap, lap.

    Amma hurried in. “Naughty cat! Out you go!”

    The cat’s ears drooped. If Meenu kept quiet, nobody would know.

    “Amma, I spilled it,” she said, and she fetched a cloth.

    Wipe this way, wipe that way. “Meow!” said the cat.
verse:
  devanagari: |-
    सत्यं वद ।
    धर्मं चर ।
  translit: |-
    satyaṃ vada
    dharmaṃ cara
  wordMeanings:
    - word: सत्यम्
      hi: सच
      en: the truth
    - word: वद
      hi: बोलो
      en: speak
    - word: धर्मम्
      hi: धर्म, सही काम
      en: what is right
    - word: चर
      hi: करो
      en: do
  meaning:
    hi: सच बोलो। सही काम करो।
    en: Speak the truth. Do what is right.
  source:
    hi: तैत्तिरीय उपनिषद् 1.11.1
    en: Taittiriya Upanishad 1.11.1
  edition: Advaita Sharada text; valli.anuvaka.section (valli 1 is the Shikshavalli)
practice:
  hi: आज कोई गलती हो, तो मुझे खुद बताना है।
  en: If I make a mistake today, I will say so myself.
homeTask:
  hi: कुछ गिरे या बिखरे, तो खुद बताओ और साफ़ करने में मदद करो।
  en: If you spill or drop something, say so and help to clean it up.
questions:
  - key: q1
    prompt:
      hi: मीनू की तरह तुमसे दूध गिरा, पर डाँट बिल्ली को पड़ी। क्या करना ठीक है?
      en: Like Meenu, you spilled the milk, but the cat was scolded. What should you do?
    options:
      - hi: माँ को सच बताना
        en: Tell Mother the truth
        picture: admit-mistake
      - hi: बिल्ली को और डाँटना
        en: Scold the cat as well
        picture: blame-cat
      - hi: चुपचाप खड़े रहना
        en: Stand there quietly
        picture: stay-silent
    correctIndex: 0
    explanation:
      hi: सच बताने से ही बिल्ली डाँट से बचेगी।
      en: Only the truth can save the cat from the blame.
  - key: q2
    prompt:
      hi: “सत्यं वद” हमसे क्या करने को कहता है?
      en: What does “Satyam vada” ask us to do?
    options:
      - hi: किताब पढ़ना
        en: Read a book
        picture: read
      - hi: सच बोलना
        en: Tell the truth
        picture: admit-mistake
      - hi: खाना खाना
        en: Eat a meal
        picture: eat
    correctIndex: 1
    explanation:
      hi: सत्यम् यानी सच, और वद यानी बोलो।
      en: Satyam means the truth, and vada means speak.
  - key: q3
    prompt:
      hi: दादी का खोया बटुआ तुम्हें मिला। क्या करना ठीक है?
      en: You find Grandma’s lost purse. What should you do?
    options:
      - hi: अपने पास रख लेना
        en: Keep it for yourself
        picture: keep-purse
      - hi: लेकर छिप जाना
        en: Go and hide with it
        picture: hide
      - hi: उन्हें बटुआ लौटा देना
        en: Give the purse back to her
        picture: return-purse
    correctIndex: 2
    explanation:
      hi: जिसकी चीज़ है, उसे लौटाना ही सही काम है।
      en: The right thing is to give it back to its owner.
