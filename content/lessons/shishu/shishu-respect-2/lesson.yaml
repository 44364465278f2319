topicId: 3
order: 2
title:
  hi: स्लेट पर मेरा नाम
  en: My name on the slate
pictureDescription:
  hi: लेह के पहाड़ों के बीच स्तानज़िन हाथ जोड़कर अपनी शिक्षिका को धन्यवाद दे रहा है।
  en: Among the mountains of Leh, Stanzin joins his hands to thank his teacher.
story:
  hi: |-
    स्तानज़िन के अक्षर टेढ़े-मेढ़े बनते थे। डोलमा मैडम रोज़ कहतीं, “चलो, फिर से।” लिखा, मिटाया। लिखा, मिटाया।

    एक दिन स्लेट पर पूरा नाम बन गया! छुट्टी होते ही वह घर को भागा। धप, धप, धप।

    अचानक रुका। अरे, कुछ रह गया! वह लेह की चढ़ाई फिर चढ़ा।

    हाँफते हुए हाथ जोड़े। “जुले, मैडम! धन्यवाद! आपने सिखाया, तभी तो बना।”
  en: |-
    Stanzin’s letters were all wiggly. Every day Dolma Madam said, “Let us try again.” Write, rub. Write, rub.

    One day, there was his whole name! After school he raced towards home. Thud, thud, thud.

    Then he stopped. He had forgotten something! Back he climbed, up the steep lane in Leh.

    Puffing, he joined his hands. “Julley, Madam! Thank you for teaching me.”
verse:
  devanagari: आचार्यदेवो भव ।
  translit: ācāryadevo bhava
  wordMeanings:
    - word: आचार्यदेवः
      hi: गुरु को देवता मानने वाले
      en: one who honours the teacher as divine
    - word: भव
      hi: बनो
      en: be
  meaning:
    hi: अपने गुरु को देवता जैसा आदर दो।
    en: Honour your teacher as you would God.
  source:
    hi: तैत्तिरीय उपनिषद् 1.11.2
    en: Taittiriya Upanishad 1.11.2
  edition: Advaita Sharada text; valli.anuvaka.section (valli 1 is the Shikshavalli)
practice:
  hi: आज मुझे अपने शिक्षक को धन्यवाद कहना है।
  en: Today I will say thank you to my teacher.
homeTask:
  hi: अपने शिक्षक के लिए धन्यवाद का एक चित्र बनाओ।
  en: Draw a thank-you picture for your teacher.
questions:
  - key: q1
    prompt:
      hi: स्तानज़िन की तरह तुमने भी मैडम से नाम लिखना सीखा। अब क्या करना ठीक है?
      en: Like Stanzin, you learned to write your name from Madam. What should you do now?
    options:
      - hi: बिना बोले भाग जाना
        en: Run off without a word
        picture: run-away
      - hi: मैडम को धन्यवाद कहना
        en: Say thank you to her
        picture: greet-teacher
      - hi: इनाम की ज़िद करना
        en: Demand a prize
        picture: demand-toy
    correctIndex: 1
    explanation:
      hi: जो हमें सिखाते हैं, उन्हें धन्यवाद कहना उनका आदर है।
      en: Thanking those who teach us shows respect.
  - key: q2
    prompt:
      hi: “आचार्यदेवो भव” में आचार्य कौन हैं?
      en: In “Acharyadevo bhava”, who is the acharya?
    options:
      - hi: शिक्षिका
        en: The teacher
        picture: teacher
      - hi: डॉक्टर
        en: The doctor
        picture: doctor
      - hi: बस चालक
        en: The bus driver
        picture: driver
    correctIndex: 0
    explanation:
      hi: आचार्य यानी गुरु, जो हमें सिखाते हैं।
      en: An acharya is a teacher, someone who helps us learn.
  - key: q3
    prompt:
      hi: शिक्षिका पढ़ा रही हैं। तुम्हें कुछ कहना है। क्या करना ठीक है?
      en: Your teacher is talking. You have something to say. What should you do?
    options:
      - hi: बीच में चिल्लाना
        en: Shout it out
        picture: shout
      - hi: दोस्त से बतियाना
        en: Chat with a friend
        picture: chat
      - hi: हाथ उठाकर रुकना
        en: Raise your hand and wait
        picture: ask-teacher
    correctIndex: 2
    explanation:
      hi: हाथ उठाकर रुकने से शिक्षिका की बात नहीं कटती।
      en: Raising your hand lets your teacher finish speaking.
