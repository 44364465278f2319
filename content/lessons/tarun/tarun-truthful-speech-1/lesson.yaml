topicId: 1
order: 1
title:
  hi: छलनी में जो रह गया
  en: What stayed in the sieve
pictureDescription:
  hi: रसोई में माँ के साथ सत्तू छानते हुए आदित्य छलनी में बचे छिलकों को देख रहा है।
  en: Sifting sattu with his mother, Aditya looks at the husks left in the sieve.
story:
  hi: |-
    पापा की नौकरी छूटने की बात आदित्य ने सिर्फ़ रोहन को बताई थी। शाम तक पटना की उस कोचिंग में आधा बैच जान चुका था।

    रात एक बजे उसने लंबा संदेश लिखा। उसमें रोहन को गद्दार कहा, और यह भी लिखा कि उसके माता-पिता अलग क्यों रहते हैं। यह राज़ सिर्फ़ आदित्य जानता था। सोचा, सुबह सबके सामने ग्रुप में डालेगा, ताकि चोट बराबर की हो।

    सुबह माँ ने छलनी पकड़ा दी। सत्तू नीचे झरता रहा, छिलके ऊपर रह गए। “ये भी तो उसी चने के हैं,” उसने कहा। “इन्हें क्यों फेंकती हो?”

    “हैं तो,” माँ बोलीं, “पर गले में अटकते हैं।”

    हाथ धोकर उसने संदेश दोबारा पढ़ा। राज़ वाली बात सच थी, और उसे मिटाना ही सबसे कठिन था। उसके बिना रोहन सस्ते में छूट जाता। देर तक अँगूठा रुका रहा। आख़िर तीन वाक्य बचे, जो उसने अकेले रोहन को भेजे। “मैंने तुझ पर भरोसा किया था। तूने बात फैलाई और मुझे बहुत चोट लगी। बता, क्यों किया?”

    बैच में खुसर-पुसर हफ़्ते भर चली, और सिर्फ़ आदित्य के बारे में चली। रोहन का जवाब चौथे दिन आया। “कोई सफ़ाई नहीं है मेरे पास। तू भी बहुत कुछ कह सकता था, मुझे पता है। घाट पर मिलेगा?”
  en: |-
    Aditya had told only Rohan that his father had lost his job. By evening, half their coaching batch in Patna knew.

    At one in the morning he typed a long message. It called Rohan a traitor, and it explained why Rohan’s parents lived apart, which only Aditya knew. He would post it to the group after breakfast, when everyone was online. Then they would be even.

    In the morning his mother handed him the sieve. The sattu drifted down and the husks stayed behind. “These come from the same gram,” he said. “Why throw them out?”

    “They do,” she said. “But they stick in the throat.”

    He washed his hands and reread the message. The secret was true, and it was the hardest part to delete. Without it, Rohan would get off lightly. In the end three sentences remained, and he sent them to Rohan alone. “I trusted you. You told people, and it hurt. Why did you do it?”

    The whispering lasted a week, and all of it was about Aditya. Rohan answered on the fourth day. “I have no excuse. I know what you could have said about me. Will you meet me at the ghat?”
verse:
  devanagari: |-
    सक्तुमिव तितउना पुनन्तो यत्र धीरा मनसा वाचमक्रत ।
    अत्रा सखायः सख्यानि जानते भद्रैषां लक्ष्मीर्निहिताधि वाचि ॥
  translit: |-
    saktumiva titaunā punanto yatra dhīrā manasā vācamakrata
    atrā sakhāyaḥ sakhyāni jānate bhadraiṣāṃ lakṣmīrnihitādhi vāci
  wordMeanings:
    - word: सक्तुम्
      hi: सत्तू को
      en: roasted-grain flour
    - word: इव
      hi: जैसे
      en: like
    - word: तितउना
      hi: छलनी से
      en: with a sieve
    - word: पुनन्तः
      hi: छानकर शुद्ध करते हुए
      en: sifting clean
    - word: यत्र
      hi: जहाँ
      en: where
    - word: धीराः
      hi: विवेकी लोगों ने
      en: the wise
    - word: मनसा
      hi: मन से, विचार करके
      en: with the mind
    - word: वाचम्
      hi: वाणी को
      en: speech
    - word: अक्रत
      hi: गढ़ा है
      en: have shaped
    - word: अत्र
      hi: यहाँ, ऐसी जगह (मंत्र में वैदिक दीर्घ रूप अत्रा)
      en: here, in such a place (lengthened to atrā in the hymn)
    - word: सखायः
      hi: मित्र
      en: friends
    - word: सख्यानि
      hi: मित्रता के भावों को
      en: the bonds of friendship
    - word: जानते
      hi: पहचानते हैं
      en: recognise
    - word: भद्रा
      hi: कल्याणकारी
      en: auspicious
    - word: एषाम्
      hi: इनकी
      en: their
    - word: लक्ष्मीः
      hi: शोभा, लक्ष्मी
      en: beauty, good fortune
    - word: निहिता
      hi: बसी हुई है
      en: is placed
    - word: अधि
      hi: पर, में
      en: upon
    - word: वाचि
      hi: वाणी में
      en: in speech
  meaning:
    hi: जैसे छलनी से सत्तू छाना जाता है, वैसे ही जहाँ विवेकी लोग मन से छानकर वाणी गढ़ते हैं, वहाँ मित्र मित्रता को पहचानते हैं। उनकी वाणी में कल्याणकारी शोभा बसती है।
    en: Where the wise shape their speech with thought, sifting it as flour is sifted through a sieve, there friends recognise friendship. An auspicious beauty dwells in their words.
  source:
    hi: ऋग्वेद 10.71.2
    en: Rigveda 10.71.2
  edition: Shakala recension; mandala.sukta.mantra; word division follows the padapatha
  context:
    hi: यह मंत्र ऋग्वेद के दसवें मंडल के उस सूक्त का है जिसका विषय वाणी और ज्ञान है। सूक्त बार-बार वाणी को मित्रता से जोड़ता है। आगे वह कहता है कि कोई वाणी को देखकर भी नहीं देखता और सुनकर भी नहीं सुनता।
    en: This mantra belongs to a hymn on speech and knowledge in the tenth book of the Rigveda. The hymn repeatedly links speech with friendship. It goes on to say that a person may look at speech without seeing it, and listen without hearing it.
reflection:
  hi: पिछली बार तुमने कोई सच कब सिर्फ़ इसलिए कहा था कि सामने वाले को चोट लगे? उसे हटा देते, तो कहने को क्या बचता?
  en: When did you last say something true only because it would hurt? Without it, what would have been left to say?
practice:
  hi: आज मुझे कोई भी नाराज़गी भरा संदेश भेजने से पहले दोबारा पढ़ना है और चुभने वाली बात हटानी है।
  en: Today I will reread any annoyed message before sending it, and remove whatever is there only to wound.
homeTask:
  hi: घर की अपनी कोई एक शिकायत शांत स्वर में, बिना ताने के, तीन वाक्यों में कहो।
  en: Raise one complaint at home in three calm sentences, without a taunt.
questions:
  - key: q1
    prompt:
      hi: दोस्त ने आदित्य का राज़ खोल दिया। जवाब में आदित्य उसका सच्चा राज़ लिखकर मिटा देता है। मिटाने का सबसे ठोस कारण क्या है?
      en: A friend leaks Aditya’s secret. Aditya types a true secret of the friend’s, then deletes it. What is the best reason to delete it?
    options:
      - hi: उस पर किसी को यक़ीन न होता
        en: Nobody would have believed it
      - hi: दोस्तों से शिकायत करना ही गलत है
        en: Friends should never complain
      - hi: वह आगे किसी झगड़े में काम आता
        en: It could be saved for a later fight
      - hi: उसका काम सिर्फ़ चोट पहुँचाना था
        en: Its only purpose was to wound
    correctIndex: 3
    explanation:
      hi: सच होना काफ़ी नहीं। शिकायत कहनी ज़रूरी थी, पर राज़ खोलना सिर्फ़ बदला होता।
      en: Being true is not enough. The complaint needed saying, but the secret would only have been revenge.
  - key: q2
    prompt:
      hi: ऋग्वेद सोचकर बोलने की तुलना किस काम से करता है?
      en: To what does the Rigveda compare shaping speech with thought?
    options:
      - hi: छलनी से सत्तू छानने से
        en: Sifting flour through a sieve
      - hi: दही मथकर मक्खन निकालने से
        en: Churning butter out of curd
      - hi: आग में सोना तपाने से
        en: Refining gold in a hot furnace
      - hi: चाक पर घड़ा गढ़ने से
        en: Shaping a pot on a wheel
    correctIndex: 0
    explanation:
      hi: “सक्तुमिव तितउना” का अर्थ है, जैसे छलनी से सत्तू। विवेकी लोग वाणी को मन से छानते हैं।
      en: “Saktum iva titaunā” means like flour through a sieve. The wise sift their words with the mind.
  - key: q3
    prompt:
      hi: ऋग्वेद के अनुसार जहाँ लोग मन से छानकर बोलते हैं, वहाँ क्या होता है?
      en: According to the Rigveda, what happens where people sift their words?
    options:
      - hi: कभी कोई मतभेद पैदा नहीं होता
        en: No disagreement ever arises
      - hi: विरोधी अपनी हार मान लेते हैं
        en: Opponents admit their defeat
      - hi: मित्र मित्रता को पहचानते हैं
        en: Friends recognise friendship
      - hi: सब लोग मौन रहने लगते हैं
        en: Everyone comes to prefer silence
    correctIndex: 2
    explanation:
      hi: मंत्र कहता है, “अत्रा सखायः सख्यानि जानते”। वह मतभेद मिटने का नहीं, मित्रता पहचाने जाने का वचन देता है।
      en: The mantra says “atrā sakhāyaḥ sakhyāni jānate”. It promises recognised friendship, not the end of disagreement.
  - key: q4
    prompt:
      hi: साथी ने प्रोजेक्ट का अपना हिस्सा नहीं किया। कौन-सा संदेश सच्चा भी है और छना हुआ भी?
      en: Your partner has not done their share of a project. Which message is both honest and well sifted?
    options:
      - hi: “तुमसे कभी कोई काम हुआ भी है?”
        en: “Have you ever finished anything at all?”
      - hi: “तुम्हारा हिस्सा बाकी है। कब दोगे?”
        en: “Your part is late. When can you send it?”
      - hi: “कोई बात नहीं, मुझे ज़रा भी बुरा नहीं लगा।”
        en: “Never mind, it has not bothered me one bit.”
      - hi: “अब समझ आया, तुम फ़ेल क्यों हुए थे।”
        en: “Now I see why you failed last term.”
    correctIndex: 1
    explanation:
      hi: यह संदेश समस्या साफ़ कहता है और हल माँगता है। इसमें न ताना है, न दिखावा।
      en: It names the problem and asks for a solution, with no taunt and no pretence.
