topicId: 8
order: 2
title:
  hi: एक, दो! एक, दो!
  en: One, two! One, two!
pictureDescription:
  hi: आलिया और गौरी पैर बाँधकर तीन टाँग की दौड़ में साथ चल रही हैं।
  en: Alia and Gauri step together in the three-legged race.
story:
  hi: |-
    लखनऊ के स्कूल में तीन टाँग की दौड़ थी। आलिया तेज़ भागी, गौरी धीरे। धप्प!

    गौरी तेज़ भागी, आलिया रुकी। धप्प!

    “तुमने गिराया!” “नहीं, तुमने!”

    फिर गौरी बोली, “साथ गिनें?” दोनों ने एक-दूसरे को थामा। “एक, दो! एक, दो!” बोल मिले, तो कदम भी मिल गए।

    वे चौथे नंबर पर आईं। रिबन खुल गया, फिर भी घर तक चलीं, “एक, दो! एक, दो!”
  en: |-
    It was the three-legged race in Lucknow. Alia went fast. Gauri went slow. Flop!

    Gauri went fast. Alia stopped. Flop!

    “Your fault!” “No, yours!”

    Then Gauri said, “Shall we count together?” They held on tight. “One, two! One, two!” Their voices matched, and so did their feet.

    They came fourth. The ribbon came off, but they still marched home, “One, two! One, two!”
verse:
  devanagari: सं गच्छध्वं सं वदध्वम् ।
  translit: saṃ gacchadhvaṃ saṃ vadadhvam
  wordMeanings:
    - word: सम्
      hi: साथ मिलकर
      en: together
    - word: गच्छध्वम्
      hi: चलो
      en: walk
    - word: सम्
      hi: साथ मिलकर
      en: together
    - word: वदध्वम्
      hi: बोलो
      en: speak
  meaning:
    hi: सब मिलकर चलो, सब मिलकर बोलो।
    en: Walk together. Speak together.
  source:
    hi: ऋग्वेद 10.191.2
    en: Rigveda 10.191.2
  edition: Shakala recension, Aufrecht's edition (mandala.sukta.verse)
practice:
  hi: आज मुझे एक काम किसी के साथ मिलकर करना है।
  en: Today I will do one job together with someone.
homeTask:
  hi: घर में किसी के साथ मिलकर चादर तह करो।
  en: Fold a bedsheet together with someone at home.
questions:
  - key: q1
    prompt:
      hi: आलिया और गौरी की तरह तुम्हारी जोड़ी तीन टाँग की दौड़ में गिर रही है। क्या करना ठीक है?
      en: Like Alia and Gauri, you and your partner keep falling in the three-legged race. What will help?
    options:
      - hi: और तेज़ भागना
        en: Run even faster
        picture: run-away
      - hi: कदम से कदम मिलाना
        en: Step in time together
        picture: walk-together
      - hi: साथी को दोष देना
        en: Blame each other
        picture: blame-other
    correctIndex: 1
    explanation:
      hi: कदम से कदम मिले, तो कोई नहीं गिरता।
      en: When your steps match, nobody falls.
  - key: q2
    prompt:
      hi: “सं गच्छध्वम्” कैसे चलने को कहता है?
      en: How does “Sangacchadhvam” ask us to walk?
    options:
      - hi: साथी को छोड़कर
        en: Leaving a friend behind
        picture: walk-away
      - hi: धक्का देकर
        en: Pushing past others
        picture: push-ahead
      - hi: मिलकर
        en: Together
        picture: walk-together
    correctIndex: 2
    explanation:
      hi: सम् यानी साथ, और गच्छध्वम् यानी चलो।
      en: Sam means together, and gacchadhvam means walk.
  - key: q3
    prompt:
      hi: पूरी कक्षा को बस में चढ़ना है। क्या करना ठीक है?
      en: The whole class has to get on the bus. What should you do?
    options:
      - hi: कतार में लगकर चढ़ना
        en: Wait for your turn in line
        picture: wait-in-line
      - hi: धक्का देकर आगे जाना
        en: Push to the front
        picture: push-ahead
      - hi: “पहले मैं” चिल्लाना
        en: Shout “Me first”
        picture: shout
    correctIndex: 0
    explanation:
      hi: कतार में सब बिना गिरे, आराम से चढ़ जाते हैं।
      en: In a line, everyone gets on safely.
