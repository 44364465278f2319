topicId: 2
order: 3
title:
  hi: नाम रखने वाला
  en: The nickname maker
pictureDescription:
  hi: स्कूल बस के पास फ़ैज़ान सीने पर हाथ रखकर आमिर से माफ़ी माँग रहा है।
  en: Near the school bus, Faizan puts a hand on his heart and apologises to Aamir.
story:
  hi: |-
    श्रीनगर की स्कूल बस में आधे बच्चों के नाम फ़ैज़ान के रखे हुए थे। चश्मे वाला आमिर “उल्लू” था। आमिर खिड़की की ओर मुँह फेरता, तो फ़ैज़ान कहता, “अरे, मज़ाक ही तो है!”

    एक सुबह फ़ैज़ान का गला बैठ गया। वह बोला, तो आवाज़ निकली, टर्र! पीछे से कोई चिल्लाया, “मेंढक!” डल झील से स्कूल तक पूरी बस टर्राती रही। फ़ैज़ान हँसना चाहता था, पर हँसी आई नहीं। उसने खिड़की की ओर मुँह फेर लिया।

    शीशे में उसे आमिर दिखा। अकेला वही नहीं हँस रहा था। उतरकर फ़ैज़ान ने पूछा, “तुम क्यों नहीं हँसे?” “मुझे पता है, कैसा लगता है।”

    “माफ़ कर दो, आमिर।” साल भर में पहली बार उसने यह नाम लिया था। बस में “मेंढक” कई हफ़्ते चला। फ़ैज़ान को बदले में कई नाम सूझे, पर उसने एक भी नहीं बोला।
  en: |-
    Half the children on the Srinagar school bus had nicknames made by Faizan. Aamir, who wore glasses, was Owl. Whenever Aamir turned to the window, Faizan said, “It’s only a joke!”

    One morning Faizan had a sore throat, and his voice came out as a croak. “Frog!” someone yelled. The bus croaked all the way from Dal Lake to school. Faizan tried to laugh, but could not. He turned to the window.

    In the glass he saw Aamir, the only one not laughing. “Why didn’t you laugh?” he asked when they got off. “I know how it feels.”

    “I’m sorry, Aamir.” He had not used that name all year. Frog lasted for weeks. Faizan thought of plenty of names to call back, and did not say one.
verse:
  devanagari: |-
    श्रूयतां धर्मसर्वस्वं श्रुत्वा चैवावधार्यताम् ।
    आत्मनः प्रतिकूलानि परेषां न समाचरेत् ॥
  translit: |-
    śrūyatāṃ dharmasarvasvaṃ śrutvā caivāvadhāryatām
    ātmanaḥ pratikūlāni pareṣāṃ na samācaret
  wordMeanings:
    - word: श्रूयताम्
      hi: सुनिए
      en: listen to
    - word: धर्मसर्वस्वम्
      hi: धर्म का पूरा सार
      en: the whole essence of right conduct
    - word: श्रुत्वा
      hi: सुनकर
      en: having heard it
    - word: च
      hi: और
      en: and
    - word: एव
      hi: ही, अवश्य
      en: surely
    - word: अवधार्यताम्
      hi: मन में बिठा लीजिए
      en: keep it firmly in mind
    - word: आत्मनः
      hi: अपने
      en: to oneself
    - word: प्रतिकूलानि
      hi: मन के विरुद्ध, बुरे लगने वाले काम
      en: things that are hurtful
    - word: परेषाम्
      hi: दूसरों के साथ
      en: to others
    - word: न
      hi: नहीं
      en: not
    - word: समाचरेत्
      hi: करना चाहिए
      en: one should do
  meaning:
    hi: 'धर्म का पूरा सार सुनो और सुनकर याद रखो: जो बर्ताव तुम्हें अपने लिए बुरा लगता है, वह दूसरों के साथ मत करो।'
    en: 'Listen to the heart of right conduct, and remember it well: do not do to others what you would not like done to you.'
  source:
    hi: पञ्चतन्त्र, काकोलूकीय 104
    en: Panchatantra, Kakolukiya 104
  edition: GRETIL e-text of Ramchandra Jha's edition (3.104); numbered 3.102 in another edition
practice:
  hi: आज मुझे सबको उसी नाम से बुलाना है, जो उन्हें पसंद है।
  en: Today I will call everyone by the name they like.
homeTask:
  hi: घर में पूछो कि तुम्हारा कौन-सा मज़ाक किसी को बुरा लगता है, और उसे आज मत करो।
  en: Ask at home which of your jokes bothers someone, and leave it out today.
questions:
  - key: q1
    prompt:
      hi: आमिर को रोज़ चिढ़ाया जाता है। आज पूरी बस फ़ैज़ान को चिढ़ा रही है। आमिर को यह बुरा क्यों लगता है?
      en: Aamir is teased every day. Today the whole bus is teasing Faizan. Why does Aamir feel sorry for him?
    options:
      - hi: उसे मज़ाक समझ में नहीं आया
        en: He did not understand the joke
      - hi: वह चिढ़ाए जाने का दुख जानता है
        en: He knows how teasing feels
      - hi: उसे फ़ैज़ान की सीट चाहिए
        en: He wants Faizan’s seat
      - hi: वह सबसे पहले खुद चिढ़ाना चाहता था
        en: He wanted to tease him first
    correctIndex: 1
    explanation:
      hi: जो आमिर को खुद बुरा लगता था, वह उसने दूसरे के साथ नहीं किया।
      en: Aamir would not do to another what had hurt him.
  - key: q2
    prompt:
      hi: “आत्मनः प्रतिकूलानि परेषां न समाचरेत्” क्या सिखाता है?
      en: What does “ātmanaḥ pratikūlāni pareṣāṃ na samācaret” teach?
    options:
      - hi: जो जैसा करे, उसके साथ वैसा करो
        en: Treat people just as they treat you
      - hi: अपना दुख कभी किसी से न कहो
        en: Never tell anyone your troubles
      - hi: जो खुद को बुरा लगे, औरों के साथ न करो
        en: Don’t do what you would hate done to you
      - hi: दूसरों के काम में कभी मत पड़ो
        en: Stay out of other people’s affairs
    correctIndex: 2
    explanation:
      hi: अपने मन से पूछकर हम जान सकते हैं कि दूसरे को क्या चुभेगा।
      en: Our own feelings tell us what would hurt someone else.
  - key: q3
    prompt:
      hi: “धर्मसर्वस्वम्” का क्या अर्थ है?
      en: What does “dharmasarvasvam” mean?
    options:
      - hi: धर्म की पहली किताब
        en: The oldest of the holy books
      - hi: सबसे बड़ा त्योहार
        en: The greatest festival
      - hi: पूजा का सारा सामान
        en: Everything used in worship
      - hi: धर्म का पूरा सार
        en: The heart of right conduct
    correctIndex: 3
    explanation:
      hi: सर्वस्व यानी सब कुछ। श्लोक पूरे धर्म को एक नियम में कह देता है।
      en: Sarvasva is the whole of something. One rule sums up right conduct.
  - key: q4
    prompt:
      hi: तुम्हें खेल से बाहर रखा जाना बुरा लगता है। नया बच्चा खेलने आए, तो क्या करना चाहिए?
      en: You hate being left out of games. What should you do when a new child asks to play?
    options:
      - hi: उसे टीम में ले लेना
        en: Take him into a team
      - hi: बस गेंद उठवाते रहना
        en: Let him only fetch the ball
      - hi: रोज़ कल आने को कहना
        en: Keep saying come tomorrow
      - hi: पहले उसकी परीक्षा लेना
        en: Make him pass a test first
    correctIndex: 0
    explanation:
      hi: बाहर रखा जाना उसे भी उतना ही बुरा लगेगा, जितना तुम्हें।
      en: Being left out would hurt him as much as it hurts you.
