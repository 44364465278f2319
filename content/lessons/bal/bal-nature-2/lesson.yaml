topicId: 7
order: 2
title:
  hi: थाली में बादल
  en: A cloud on the plate
pictureDescription:
  hi: बारिश में निला और उसके दादा छत का पानी ड्रम में गिरते देख रहे हैं।
  en: In the rain, Nila and her grandfather watch water run from the roof into a drum.
story:
  hi: |-
    “बारिश नहीं हुई, तो अच्छा ही है। रोज़ खेलने को मिलता है!” निला छुट्टियों में तिरुवारूर के पास अपने गाँव आई थी। ताता, यानी उसके दादा, कुछ नहीं बोले।

    खाते समय उन्होंने पूछा, “यह चावल कहाँ से आया?” “बोरी से।” “बोरी में?” “खेत से।” “और खेत में?” निला ने बाहर देखा। धान की पौध पीली पड़ रही थी और मिट्टी में दरारें थीं। उसने धीरे से कहा, “बादल से।”

    उस दोपहर वह खेलने नहीं गई। ताता के साथ पुराना ड्रम धोया, उसे छत के परनाले के नीचे रखा और उसके मुँह पर कपड़ा बाँधा। नौ दिन ड्रम खाली रहा।

    दसवें दिन आवाज़ आई, टप, टप, टपाटप! खेत भीगने लगे और ड्रम भरने लगा। “आज तुम्हारा खेल गया,” ताता ने छेड़ा। निला हँसी, “ताता, देखो! चावल बरस रहा है!”
  en: |-
    “I’m glad it hasn’t rained. I can play every day!” Nila was spending the holidays in her village near Tiruvarur. Thatha, her grandfather, said nothing.

    At lunch he asked, “Where did this rice come from?” “The sack.” “And before that?” “The field.” “And before that?” Nila looked outside. The paddy was turning yellow and the earth had cracked. “The clouds,” she said slowly.

    That afternoon she did not play. She helped him wash an old drum, set it under the roof’s spout and tie a cloth over it. For nine days it stayed empty.

    On the tenth came a tap, tap, patter! The fields drank and the drum began to fill. “There goes your game,” teased Thatha. Nila laughed. “Look, Thatha! It’s raining rice!”
verse:
  devanagari: अन्नाद्भवन्ति भूतानि पर्जन्यादन्नसम्भवः ।
  translit: annādbhavanti bhūtāni parjanyādannasambhavaḥ
  wordMeanings:
    - word: अन्नात्
      hi: अन्न से
      en: from food
    - word: भवन्ति
      hi: उत्पन्न होते हैं
      en: come to be
    - word: भूतानि
      hi: सब प्राणी
      en: living beings
    - word: पर्जन्यात्
      hi: वर्षा से
      en: from rain
    - word: अन्नसम्भवः
      hi: अन्न की उत्पत्ति होती है
      en: comes the growth of food
  meaning:
    hi: सब प्राणी अन्न से उत्पन्न होते हैं, और अन्न वर्षा से उपजता है।
    en: All living beings grow from food, and food grows from rain.
  source:
    hi: भगवद्गीता 3.14
    en: Bhagavad Gita 3.14
  edition: Standard text of 700 verses, as in the BORI critical edition
practice:
  hi: आज मुझे न थाली में अन्न छोड़ना है, न पानी बेकार बहाना है।
  en: Today I will waste neither food nor water.
homeTask:
  hi: थाली की एक चीज़ चुनो और बताओ कि वह बारिश से तुम तक कैसे पहुँची।
  en: Pick one food on your plate, and tell its journey from the rain to you.
questions:
  - key: q1
    prompt:
      hi: धान के सूखे खेतों पर बारिश होते देख निला ने क्यों कहा, “चावल बरस रहा है”?
      en: Nila saw rain falling on the dry paddy fields. Why did she say, “It’s raining rice”?
    options:
      - hi: बादलों में चावल भरा होता है
        en: Clouds are filled with rice grains
      - hi: छत पर चावल सूख रहा था
        en: Rice was drying on the roof
      - hi: बारिश से ही धान उगता है
        en: Rain is what makes paddy grow
      - hi: चावल की बोरी फट गई थी
        en: The rice sack had burst
    correctIndex: 2
    explanation:
      hi: वह समझ गई थी कि थाली का चावल बादलों के पानी से आता है।
      en: She had understood that the rice on her plate begins in the clouds.
  - key: q2
    prompt:
      hi: “पर्जन्यादन्नसम्भवः” में “पर्जन्य” क्या है?
      en: In “parjanyādannasambhavaḥ”, what is “parjanya”?
    options:
      - hi: मिट्टी
        en: Soil
      - hi: बीज
        en: Seed
      - hi: धूप
        en: Sunlight
      - hi: वर्षा
        en: Rain
    correctIndex: 3
    explanation:
      hi: पर्जन्य यानी वर्षा, जिससे अन्न पैदा होता है।
      en: Parjanya is rain, from which food grows.
  - key: q3
    prompt:
      hi: “अन्नाद्भवन्ति भूतानि” के अनुसार सब प्राणी किससे पलते हैं?
      en: By “annādbhavanti bhūtāni”, what do all living beings grow from?
    options:
      - hi: अन्न से
        en: Food
      - hi: धन से
        en: Wealth
      - hi: नींद से
        en: Sleep
      - hi: विद्या से
        en: Learning
    correctIndex: 0
    explanation:
      hi: भूतानि यानी सब प्राणी। वे अन्न से बनते और बढ़ते हैं।
      en: Bhūtāni means all beings. They are built and sustained by food.
  - key: q4
    prompt:
      hi: बारिश का पानी बाल्टी में जमा किया है। उसे कैसे रखना ठीक है?
      en: You have collected rainwater in a bucket. How should you keep it?
    options:
      - hi: खुला, कई हफ़्तों तक
        en: Uncovered, for weeks
      - hi: ढककर, पौधों के लिए
        en: Covered, for the plants
      - hi: सीधे पीने के लिए
        en: For drinking just as it is
      - hi: धूप में सूखने के लिए
        en: In the sun, to dry up
    correctIndex: 1
    explanation:
      hi: ढकने से मच्छर नहीं पनपते और पानी सूखे दिनों में काम आता है।
      en: A cover keeps mosquitoes out and saves the water for dry days.
