topicId: 1
order: 2
title:
  hi: बस थोड़ा-सा बाकी है
  en: Almost done
pictureDescription:
  hi: स्कूल के बरामदे में नयन अपने दो साथियों को कोरा चार्ट दिखा रहा है।
  en: In the school corridor, Nayan shows his two project partners a blank chart.
story:
  hi: |-
    “बस थोड़ा-सा बाकी है।” नयन यह बात सोमवार को कह चुका था, मंगल को भी। बुधवार को तो उसने यह भी जोड़ दिया कि नदी का नीला रंग बहुत अच्छा आया है।

    सच यह था कि ब्रह्मपुत्र का नक्शा अभी शुरू ही नहीं हुआ था। गुवाहाटी के बाज़ार से ख़रीदा चार्ट रबर बैंड में लिपटा पड़ा था। पहले दिन काम कठिन लगा, फिर बताना उससे भी कठिन हो गया।

    गुरुवार को रिमझिम बोली, “मैंने पूरी रिपोर्ट तेरे नक्शे के भरोसे लिखी है। कल जमा करनी है। ज़रा दिखा तो!”

    बहाना तैयार था कि चार्ट बारिश में भीग गया। दोनों मान भी जाते। नयन ने बस्ते से चार्ट निकाला और खोल दिया। बिल्कुल कोरा।

    “मैंने शुरू ही नहीं किया।”

    फ़रहान उसे देखता रह गया। “सोमवार को बता देता, तो मिलकर बना लेते।”

    “कल सुबह तक...” नयन रुका और मन में हिसाब लगाया। “नहीं, कल तक नहीं होगा। शनिवार, नौ बजे।”

    देरी के लिए तीनों के दो-दो अंक कटे। रिमझिम ने शुक्रवार भर उससे बात नहीं की। शनिवार को पौने नौ बजे नक्शा उसकी मेज़ पर था।

    अगले प्रोजेक्ट में उसने पूछा, “कितना हुआ?”

    “एक चौथाई,” नयन ने कहा। और हुआ भी उतना ही था।
  en: |-
    “Almost done.” Nayan had said it on Monday and again on Tuesday. On Wednesday he added that the blue of the river had come out really well.

    He had not started the map of the Brahmaputra. The chart paper, bought in a Guwahati market, still had its rubber band on. At first the job had looked hard. Then admitting it looked harder.

    On Thursday, Rimjhim stopped him in the corridor. “My whole report depends on your map, and it’s due tomorrow. Let’s see it!”

    He had an excuse ready: the rain had ruined it. They would have believed him, too. Nayan pulled out the chart and unrolled it. Blank.

    “I haven’t begun.”

    Farhan stared. “If you’d told us on Monday, we could have done it together.”

    “By tomorrow I’ll...” Nayan stopped and counted the hours. “No, I won’t. Saturday, nine o’clock.”

    All three lost two marks for lateness. Rimjhim did not speak to him on Friday. On Saturday, at a quarter to nine, the map was on her desk.

    During the next project she asked, “How much have you done?”

    “A quarter,” said Nayan. And a quarter it was.
verse:
  devanagari: |-
    मनस्यन्यद् वचस्यन्यत् कर्मण्यन्यद् दुरात्मनाम् ।
    मनस्येकं वचस्येकं कर्मण्येकं महात्मनाम् ॥
  translit: |-
    manasyanyad vacasyanyat karmaṇyanyad durātmanām
    manasyekaṃ vacasyekaṃ karmaṇyekaṃ mahātmanām
  wordMeanings:
    - word: मनसि
      hi: मन में
      en: in the mind
    - word: अन्यत्
      hi: कुछ और
      en: one thing
    - word: वचसि
      hi: वाणी में
      en: in speech
    - word: अन्यत्
      hi: कुछ और
      en: another thing
    - word: कर्मणि
      hi: काम में
      en: in action
    - word: अन्यत्
      hi: कुछ और
      en: yet another
    - word: दुरात्मनाम्
      hi: खोटे मन वालों के
      en: of the ill-intentioned
    - word: मनसि
      hi: मन में
      en: in the mind
    - word: एकम्
      hi: एक ही बात
      en: one thing
    - word: वचसि
      hi: वाणी में
      en: in speech
    - word: एकम्
      hi: वही एक बात
      en: that same thing
    - word: कर्मणि
      hi: काम में
      en: in action
    - word: एकम्
      hi: वही एक बात
      en: that same thing
    - word: महात्मनाम्
      hi: महान लोगों के
      en: of the great-hearted
  meaning:
    hi: खोटे मन वाले सोचते कुछ हैं, कहते कुछ हैं और करते कुछ और हैं। महान लोगों के मन, वचन और कर्म में एक ही बात होती है।
    en: People who mean ill think one thing, say another and do something else again. In the great-hearted, thought, word and deed are one.
  source:
    hi: हितोपदेश, मित्रलाभ 102
    en: Hitopadesha, Mitralabha 102
  edition: GRETIL e-text numbering (1.102); several printed editions number it 1.101
reflection:
  hi: किस काम के बारे में तुम्हारा कहा और तुम्हारा किया अभी अलग-अलग हैं? उसके भरोसे कौन बैठा है?
  en: Where is there a gap right now between what you have said and what you have done? Who is relying on it?
practice:
  hi: आज मुझे एक अधूरे काम की सही स्थिति बतानी है और उसे पूरा करने का सच्चा समय देना है।
  en: Today I will say exactly where one unfinished task stands, and name a time I can really keep.
homeTask:
  hi: घर में बताओ कि कोई एक काम कितने बजे तक पूरा होगा, और उस समय उसे दिखाओ।
  en: Tell someone at home when you will finish one task, and show it to them at that time.
questions:
  - key: q1
    prompt:
      hi: नयन कई दिन कहता रहा कि नक्शा लगभग तैयार है, जबकि वह शुरू भी नहीं हुआ था। इस झूठ ने साथियों से क्या छीना?
      en: For days Nayan said his map was almost done when he had not begun. What did the lie take from his partners?
    options:
      - hi: अपना विषय चुनने का मौका
        en: The chance to pick their topic
      - hi: समय रहते मदद करने का मौका
        en: The chance to help in time
      - hi: चार्ट पर ख़र्च किए हुए पैसे
        en: The money spent on the chart
      - hi: अपनी रिपोर्ट लिखने का श्रेय
        en: The credit for their own report
    correctIndex: 1
    explanation:
      hi: सच पहले पता होता, तो तीनों मिलकर नक्शा समय पर बना सकते थे।
      en: Had they known earlier, the three could have finished the map together.
  - key: q2
    prompt:
      hi: “मनस्येकं वचस्येकं कर्मण्येकम्” के अनुसार महान लोगों में कौन-सी तीन चीज़ें एक होती हैं?
      en: '“Manasyekaṃ vacasyekaṃ karmaṇyekam”: which three things are one in the great-hearted?'
    options:
      - hi: सोच, बोल और काम
        en: Thought, word and deed
      - hi: धन, यश और बल
        en: Wealth, fame and power
      - hi: घर, गुरु और मित्र
        en: Home, teacher and friend
      - hi: ज्ञान, दान और तप
        en: Study, charity and prayer
    correctIndex: 0
    explanation:
      hi: वे जो सोचते हैं वही कहते हैं, और जो कहते हैं वही करते हैं।
      en: They say what they think, and they do what they say.
  - key: q3
    prompt:
      hi: हितोपदेश के “वचस्यन्यत् कर्मण्यन्यत्” का उदाहरण कौन है?
      en: Who is an example of the Hitopadesha’s “vacasyanyat karmaṇyanyat”?
    options:
      - hi: जो पूरी कोशिश करके भी हार जाए
        en: One who tries hard and still loses
      - hi: जो नई बात जानकर खुलकर राय बदले
        en: One who openly accepts a better argument
      - hi: जो समय न होने पर मना कर दे
        en: One who says no when short of time
      - hi: जो मदद का वादा करके खिसक जाए
        en: One who promises help, then slips away
    correctIndex: 3
    explanation:
      hi: 'इन शब्दों का अर्थ है: कहने में कुछ और, करने में कुछ और।'
      en: The words mean one thing in speech and another in action.
  - key: q4
    prompt:
      hi: दोस्त को पोस्टर कल चाहिए, पर तुम्हें तीन दिन लगेंगे। क्या कहना ठीक है?
      en: A friend needs a poster tomorrow, but you need three days. What should you say?
    options:
      - hi: “हो जाएगा,” और देरी की बात कल बताना
        en: “Sure,” and mention the delay tomorrow
      - hi: “देखते हैं,” ताकि उसे अभी बुरा न लगे
        en: “We’ll see,” so that he isn’t upset now
      - hi: “कल नहीं हो पाएगा, तीन दिन लगेंगे।”
        en: “Not tomorrow. I can do it in three days.”
      - hi: “लगभग तैयार है,” ताकि वह निश्चिंत रहे
        en: “Nearly ready,” so that he can relax
    correctIndex: 2
    explanation:
      hi: सही समय पता हो, तो दोस्त कोई दूसरा इंतज़ाम कर सकता है।
      en: With the real date, your friend can make another plan.
