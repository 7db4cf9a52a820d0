/**
 * One test on each line: name, code, unit and reference, with "_" for an empty field. Populations
 * are separated by ";". A fifth field lists the possible results of a test that is not numeric.
 */
export const LAB_PANELS = {
  bloodCount: `
    白细胞计数 WBC 10^9/L 3.50-9.50
    中性粒细胞百分比 NEUT% % 40.0-75.0
    淋巴细胞百分比 LYM% % 20.0-50.0
    单核细胞百分比 MONO% % 3.0-10.0
    嗜酸性粒细胞百分比 EO% % 0.4-8.0
    嗜碱性粒细胞百分比 BASO% % 0.0-1.0
    中性粒细胞绝对值 NEUT# 10^9/L 1.80-6.30
    淋巴细胞绝对值 LYM# 10^9/L 1.10-3.20
    单核细胞绝对值 MONO# 10^9/L 0.10-0.60
    嗜酸性粒细胞绝对值 EO# 10^9/L 0.02-0.52
    红细胞计数 RBC 10^12/L 4.30-5.80
    血红蛋白 HGB g/L 130-175
    红细胞压积 HCT % 40.0-50.0
    平均红细胞体积 MCV fL 82.0-100.0
    平均红细胞血红蛋白含量 MCH pg 27.0-34.0
    平均血红蛋白浓度 MCHC g/L 316-354
    红细胞分布宽度标准差 RDW-SD fL 35.0-56.0
    血小板计数 PLT 10^9/L 125-350
    平均血小板体积 MPV fL 7.4-12.5
    血小板压积 PCT % 0.108-0.282
    大血小板比率 P-LCR % 13.0-43.0
    高荧光强度细胞 HFC % 0.0-1.4`,
  chemistry: `
    丙氨酸氨基转移酶 ALT U/L 9-50
    天门冬氨酸氨基转移酶 AST U/L 15-40
    γ-谷氨酰转移酶 GGT U/L 10-60
    总胆红素 TBIL μmol/L ≤23.0
    直接胆红素 DBIL μmol/L 0.0-6.8
    间接胆红素 IBIL μmol/L 1.7-13.2
    总蛋白 TP g/L 65.0-85.0
    白蛋白 ALB g/L 40.0-55.0
    白球比 A/G _ 1.20-2.40
    尿素 UREA mmol/L 3.10-8.00
    肌酐 CREA μmol/L 57-97
    β2-微球蛋白 BMG mg/L 1.00-3.00
    葡萄糖 GLU mmol/L 3.90-6.10
    总胆固醇 TC mmol/L <5.18
    甘油三酯 TG mmol/L <1.70
    高密度脂蛋白胆固醇 HDL-C mmol/L ≥1.04
    载脂蛋白A1 ApoA1 g/L 1.00-1.60
    钾 K mmol/L 3.50-5.30
    钠 Na mmol/L 137-147
    氯 Cl mmol/L 99-110
    钙 Ca mmol/L 2.11-2.52
    超氧化物歧化酶 SOD U/mL 129-216`,
  thyroid: `
    游离三碘甲状腺原氨酸 FT3 pmol/L 3.10-6.80
    游离甲状腺素 FT4 pmol/L 12.00-22.00
    促甲状腺激素 TSH mIU/L 0.270-4.200
    甲状腺球蛋白抗体 TgAb IU/ml <115.0
    甲状腺过氧化物酶抗体 TPOAb IU/ml <34.0
    甲胎蛋白 AFP ng/ml 0.00-7.00
    糖类抗原125 CA125 U/ml <35.0
    糖类抗原19-9 CA19-9 U/ml <27.0
    维生素B12 VB12 pg/ml 197-771`,
  coagulation: `
    凝血酶原时间 PT 秒 9.8-12.1
    凝血酶原活动度 PTA _ 80%-120%
    国际标准化比值 INR _ 0.80-1.20
    活化部分凝血活酶时间 APTT 秒 25.0-31.3
    凝血酶时间 TT s 14.0-21.0
    纤维蛋白原 FIB g/L 2.00-4.00
    D-二聚体 DD mg/L <0.55
    剩余碱 BE mmol/L -3.0-3.0
    肾小球滤过率 eGFR ml/min >90
    凝血酶原时间比值 PTR _ _ 0.94,1.02,1.21`,
  urine: `
    颜色 COL _ _ 黄色,淡黄色
    透明度 CLA _ _ 清晰,微浑
    尿比重 SG _ 1.003-1.030
    酸碱度 pH _ 4.5-8.0
    尿蛋白 PRO _ 阴性 阴性,弱阳性,1+,-
    尿糖 GLU _ 阴性 阴性,2+,-
    酮体 KET _ 阴性 阴性,+-,-
    隐血 BLD _ 阴性 阴性(-),3+,++
    亚硝酸盐 NIT _ 阴性 阴性,阳性
    尿胆原 URO μmol/L 阴性 3.2,16
    镜检白细胞 WBC /HP 0-5 0-2,3-5,10-15
    镜检红细胞 RBC 个/μL 0-17
    清洁度 QJD _ _ 2级,3级`,
  hormones: `
    血红蛋白 HGB g/L 男:130-175;女:115-150
    尿酸 UA μmol/L 男:208-428;女:155-357
    促卵泡激素 FSH mIU/mL 卵泡期:3.5-12.5;排卵期:4.7-21.5;黄体期:1.7-7.7
    泌乳素 PRL ng/mL 4.79-23.30
    孕酮 PROG ng/mL 卵泡期:0.06-0.89;黄体期:1.83-23.90
    红细胞沉降率 ESR mm/h 男:0-15;女:0-20
    C反应蛋白 CRP mg/L <8.0
    铁蛋白 FER ng/mL 男:30.0-400.0;女:13.0-150.0`,
};
