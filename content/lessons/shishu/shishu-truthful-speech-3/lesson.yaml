topicId: 1
order: 3
title:
  hi: एक लाल रंग
  en: One red crayon
pictureDescription:
  hi: फ़तेह अपनी जुड़वाँ बहन गुरनूर को लाल रंग दे रहा है।
  en: Fateh hands the red crayon to his twin sister Gurnoor.
story:
  hi: |-
    लाल रंग एक, और बच्चे दो।

    “मेरा!” गुरनूर चिल्लाई। “मेरा!” फ़तेह और ज़ोर से चिल्लाया। खींच इधर, खींच उधर। दोनों के कान दुखने लगे।

    गुरनूर रुकी। धीरे से बोली, “मुझे बस एक सेब रँगना है। फिर तुम ले लेना।”

    “बस एक सेब? पहले क्यों नहीं कहा!”

    सेब लाल हुआ। फिर फ़तेह का पूरा ट्रैक्टर भी।
  en: |-
    One red crayon. Two children.

    “Mine!” shouted Gurnoor. “Mine!” shouted Fateh, even louder. Tug this way, tug that way. Their ears began to hurt.

    Gurnoor stopped. Softly she said, “I only need it for one apple. Then you can have it.”

    “Just one apple? Why didn’t you say so?”

    The apple turned red. Then so did Fateh’s whole tractor.
verse:
  devanagari: वाचं वदत भद्रया ।
  translit: vācaṃ vadata bhadrayā
  wordMeanings:
    - word: वाचम्
      hi: बात
      en: words
    - word: वदत
      hi: तुम सब बोलो
      en: speak, all of you
    - word: भद्रया
      hi: अच्छे ढंग से
      en: in a kind way
  meaning:
    hi: तुम सब आपस में अच्छे ढंग से, प्यार से बोलो।
    en: Speak kindly to one another.
  source:
    hi: अथर्ववेद 3.30.3
    en: Atharvaveda 3.30.3
  edition: Shaunaka recension; kanda.sukta.mantra, last pada
practice:
  hi: आज मुझे हर चीज़ प्यार से माँगनी है।
  en: Today I will ask for things in a kind voice.
homeTask:
  hi: आज घर में जो भी चाहिए, बिना चिल्लाए प्यार से माँगो।
  en: Ask for what you need at home today in a kind voice, without shouting.
questions:
  - key: q1
    prompt:
      hi: गुरनूर और फ़तेह, दोनों को लाल रंग चाहिए। झगड़ा कैसे रुकेगा?
      en: Gurnoor and Fateh both want the red crayon. What will end the fight?
    options:
      - hi: और ज़ोर से चिल्लाकर
        en: Shouting louder
        picture: shout
      - hi: मुँह फुलाकर
        en: Sulking about it
        picture: sulk
      - hi: प्यार से माँगकर
        en: Asking kindly
        picture: speak-gently
    correctIndex: 2
    explanation:
      hi: प्यार से कही बात दूसरा भी सुनता है।
      en: People listen when we ask kindly.
  - key: q2
    prompt:
      hi: “वाचं वदत भद्रया” कैसे बोलने को कहता है?
      en: How does “Vacham vadata bhadraya” ask us to speak?
    options:
      - hi: प्यार से
        en: Kindly
        picture: speak-gently
      - hi: चिल्लाकर
        en: Very loudly
        picture: shout
      - hi: चिढ़ाकर
        en: Teasingly
        picture: laugh-at-friend
    correctIndex: 0
    explanation:
      hi: भद्रया का अर्थ है, अच्छे ढंग से, प्यार से।
      en: Bhadraya means in a good, kind way.
  - key: q3
    prompt:
      hi: तुम्हें दोस्त की गेंद से खेलना है। क्या करना ठीक है?
      en: You want a turn with your friend’s ball. What should you do?
    options:
      - hi: छीन लेना
        en: Snatch it away
        picture: snatch-toy
      - hi: प्यार से माँगना
        en: Ask for it nicely
        picture: speak-gently
      - hi: बैठकर रोते रहना
        en: Sit and cry
        picture: cry
    correctIndex: 1
    explanation:
      hi: प्यार से माँगने पर खेल भी चलता है और दोस्ती भी।
      en: Asking nicely keeps both the game and the friendship going.
