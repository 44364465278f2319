topicId: 7
order: 2
title:
  hi: नीम के हरे बाल
  en: The neem’s green hair
pictureDescription:
  hi: रोहन छोटे नीम को मग से पानी दे रहा है और दीदी देख रही हैं।
  en: Rohan waters a young neem with a mug while his big sister watches.
story:
  hi: |-
    चट! उदयपुर के बाग़ में रोहन ने छोटे नीम का पत्ता नोचा। चट! एक और।

    दीदी बोलीं, “अरे, ये तो पेड़ के हरे बाल हैं!”

    रोहन का हाथ अपने सिर पर गया। सुबह कंघी अटकी थी, तो कितना दुखा था!

    उसने पत्ते वापस चिपकाने चाहे। वे नहीं चिपके।

    रोहन मग भर पानी लाया। “माफ़ करना, नीम। नए बाल उगा लो। अब नहीं खींचूँगा।”
  en: |-
    Snap! In a park in Udaipur, Rohan pulled a leaf off the little neem. Snap! Another.

    “Oh!” said Didi. “That is the tree’s green hair!”

    Rohan touched his own head. How it had hurt when the comb got stuck!

    He tried to stick the leaves back. They would not stick.

    So he brought a mug of water. “Sorry, neem. Grow new hair. I won’t pull it.”
verse:
  devanagari: नमो वृक्षेभ्यो हरिकेशेभ्यः ।
  translit: namo vṛkṣebhyo harikeśebhyaḥ
  wordMeanings:
    - word: नमः
      hi: नमस्कार
      en: a bow, a greeting
    - word: वृक्षेभ्यः
      hi: पेड़ों को
      en: to the trees
    - word: हरिकेशेभ्यः
      hi: हरे बालों (पत्तों) वाले
      en: with green hair (leaves)
  meaning:
    hi: हरे-हरे पत्ते पेड़ों के बाल हैं। ऐसे पेड़ों को नमस्कार!
    en: We bow to the trees, who have green leaves for hair!
  source:
    hi: शुक्ल यजुर्वेद 16.17
    en: Shukla Yajurveda 16.17
  edition: Vajasaneyi Samhita, Madhyandina recension
practice:
  hi: आज मुझे एक पेड़ या पौधे को पानी देना है।
  en: Today I will give water to a tree or a plant.
homeTask:
  hi: घर के पास किसी पौधे को एक मग पानी दो।
  en: Give a mug of water to a plant near your home.
questions:
  - key: q1
    prompt:
      hi: रोहन छोटे नीम का दोस्त बनना चाहता है। क्या करना ठीक है?
      en: Rohan wants to be the little neem’s friend. What should he do?
    options:
      - hi: पत्ते नोचना
        en: Pull off the leaves
        picture: pluck-leaves
      - hi: उसे रोज़ पानी देना
        en: Water it every day
        picture: water-plant
      - hi: लड्डू देना
        en: Give it laddus
        picture: laddus
    correctIndex: 1
    explanation:
      hi: पानी मिलने से पौधे में नए पत्ते आते हैं।
      en: Water helps a plant grow new leaves.
  - key: q2
    prompt:
      hi: “नमो वृक्षेभ्यो हरिकेशेभ्यः।” पेड़ों के हरे बाल क्या हैं?
      en: “Namo vrikshebhyo harikeshebhyah.” What is a tree’s green hair?
    options:
      - hi: फूल
        en: Flowers
        picture: flowers
      - hi: फल
        en: Fruit
        picture: mango
      - hi: पत्ते
        en: Leaves
        picture: leaves
    correctIndex: 2
    explanation:
      hi: हरे-हरे पत्तों को पेड़ों के बाल कहा गया है।
      en: The green leaves are called the tree’s hair.
  - key: q3
    prompt:
      hi: तेज़ धूप है। ठंडी छाया कौन देगा?
      en: The sun is very hot. What will give you cool shade?
    options:
      - hi: पेड़
        en: A tree
        picture: tree
      - hi: गेंदे के फूल
        en: Marigolds
        picture: flowers
      - hi: पतंग
        en: A kite
        picture: kite
    correctIndex: 0
    explanation:
      hi: पेड़ हमें छाया देते हैं, इसलिए हम उन्हें सँभालते हैं।
      en: Trees give us shade, so we look after them.
