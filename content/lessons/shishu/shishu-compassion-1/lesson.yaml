topicId: 2
order: 1
title:
  hi: तितली का नाश्ता
  en: The butterfly’s breakfast
pictureDescription:
  hi: कबीर और आपा चुपचाप बैठकर गेंदे पर आई तितली को देख रहे हैं।
  en: Kabir and Aapa sit still and watch a butterfly on the marigolds.
story:
  hi: |-
    फर, फर, फर। जयपुर के बाग़ में तितली उड़ी। कबीर दबे पाँव पीछे चला। दो उँगलियाँ पंखों तक पहुँचीं।

    आपा फुसफुसाईं, “इसके पंख बहुत नाज़ुक हैं। पकड़ोगे, तो उड़ेगी कैसे?”

    कबीर ने हाथ खींच लिया। वह बैठ गया। न हिला, न डुला।

    तितली ने नन्ही-सी सूँड़ खोली और फूल का रस पिया। फिर उड़ गई। फर, फर, फर।
  en: |-
    Flit, flit, flit. A butterfly flew through a Jaipur garden. Kabir tiptoed behind. Two fingers crept towards its wings.

    “Those wings tear easily,” whispered Aapa, his big sister. “How will it fly then?”

    Kabir pulled his hand back. He sat very, very still.

    The butterfly uncurled a tiny straw and sipped from a flower. Then off it went. Flit, flit, flit.
verse:
  devanagari: अहिंसा परमो धर्मः ।
  translit: ahiṃsā paramo dharmaḥ
  wordMeanings:
    - word: अहिंसा
      hi: किसी को न सताना
      en: not hurting anyone
    - word: परमः
      hi: सबसे बड़ा
      en: the greatest
    - word: धर्मः
      hi: धर्म, अच्छा काम
      en: duty, good deed
  meaning:
    hi: किसी को न सताना सबसे बड़ा धर्म है।
    en: Not hurting anyone is our greatest duty.
  source:
    hi: महाभारत, वनपर्व 198.69 (समीक्षित संस्करण)
    en: Mahabharata, Vana Parva 198.69 (critical edition)
  edition: BORI critical edition, 3.198.69c; the same words occur at 1.11.12, 13.116.25 and 13.117.37
practice:
  hi: आज मुझे किसी छोटे जीव को नहीं सताना है।
  en: Today I will not trouble any little creature.
homeTask:
  hi: किसी बड़े के साथ एक चिड़िया या तितली को बिना छुए देखो।
  en: With a grown-up, watch a bird or a butterfly without touching it.
questions:
  - key: q1
    prompt:
      hi: कबीर की तरह तुम्हें फूल पर तितली दिखी। क्या करना ठीक है?
      en: Like Kabir, you see a butterfly on a flower. What is the right thing to do?
    options:
      - hi: जाल में पकड़ना
        en: Catch it in a net
        picture: catch-butterfly
      - hi: चुपचाप बैठकर देखना
        en: Sit quietly and watch it
        picture: watch-butterfly
      - hi: चिल्लाकर उड़ाना
        en: Scare it with a shout
        picture: shout
    correctIndex: 1
    explanation:
      hi: दूर से देखने पर तितली को न चोट लगती है, न डर।
      en: Watching quietly neither hurts nor frightens it.
  - key: q2
    prompt:
      hi: अहिंसा यानी किसी को न सताना। इनमें अहिंसा कौन-सी है?
      en: Ahimsa means hurting no one. Which of these is ahimsa?
    options:
      - hi: चिड़ियों को पानी देना
        en: Giving birds water
        picture: water-birds
      - hi: चिड़िया को पिंजरे में रखना
        en: Keeping a bird in a cage
        picture: cage-bird
      - hi: तितली को पकड़ना
        en: Catching a butterfly
        picture: catch-butterfly
    correctIndex: 0
    explanation:
      hi: पानी देने से चिड़ियों को सुख मिलता है। कैद करने से जीव दुखी होते हैं।
      en: Water helps the birds. Being trapped makes a creature suffer.
  - key: q3
    prompt:
      hi: रास्ते में चींटियों का घर है। क्या करना ठीक है?
      en: There is an anthill on your path. What should you do?
    options:
      - hi: पैर से तोड़ना
        en: Kick it over
        picture: stamp-ants
      - hi: उस पर पानी डालना
        en: Pour water on it
        picture: flood-ants
      - hi: उससे बचकर निकलना
        en: Walk around it
        picture: spare-ants
    correctIndex: 2
    explanation:
      hi: चींटियाँ छोटी हैं, पर उन्हें भी अपना घर प्यारा है।
      en: Ants are tiny, but they need their home too.
